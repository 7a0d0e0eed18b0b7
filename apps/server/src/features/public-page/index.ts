export { html, type Html } from './html';
export { sendPage, type PublicPage } from './page';
