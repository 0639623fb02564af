import Page from '../../components/Page.js';

export default { History: { component: Page } };
