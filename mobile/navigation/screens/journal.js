import Page from '../../components/Page.js';

export default { Journal: { component: Page } };
