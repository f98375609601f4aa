export { BottomSheet } from './BottomSheet';
export { CrashGuard } from './CrashGuard';
export { Dialog } from './Dialog';
export { FigureView } from './figures/FigureView';
export { NoticeHost, useNotice } from './NoticeHost';
export { AnswerChoices } from './questions/AnswerChoices';
export { AnswerExplanation } from './questions/AnswerExplanation';
export { QuestionStem } from './questions/QuestionStem';
export { ReportSheet } from './ReportSheet';
