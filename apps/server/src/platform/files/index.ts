export {
  FileProblem,
  outcomeOfReading,
  type FileProblemDetails,
  type ReadOutcome,
} from './file-problem';
export { describeFarPoint, isWithinReach } from './reach';
export { decodeText, isRecord, isZip, parseJson } from './text';
export { isWorkbook, readWorkbook } from './workbook';
