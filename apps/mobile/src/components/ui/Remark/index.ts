export { Remark, type RemarkProps } from './Remark';
