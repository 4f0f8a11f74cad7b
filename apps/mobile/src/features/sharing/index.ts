export { HandOverRow } from './components/HandOverRow';
export { HandoverNotices } from './components/HandoverNotices';
export { LeaveRow } from './components/LeaveRow';
export { SharingRow } from './components/SharingRow';
