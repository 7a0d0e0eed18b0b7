export { FileProblem, type FileProblemDetails } from './file-problem';
export { describeFarPoint, isWithinReach } from './reach';
export { decodeText, isRecord, parseJson } from './text';
