export { FileProblem, type FileProblemDetails } from './file-problem';
export { describeFarPoint, isWithinReach } from './reach';
export { decodeText, isRecord, isZip, parseJson } from './text';
