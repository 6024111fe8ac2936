export { ContactPicker } from './contact-picker';
export { ContactRow } from './contact-row';
export { sendText } from './reach';
