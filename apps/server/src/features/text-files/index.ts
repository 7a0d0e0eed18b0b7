export { FileProblem, type FileProblemDetails } from './file-problem';
export { CITY_REACH_KM, describeFarPoint, isWithinReach } from './reach';
export { decodeText, isRecord, parseJson } from './text';
