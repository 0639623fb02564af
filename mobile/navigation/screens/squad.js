import Page from '../../components/Page.js';

export default { Squad: { component: Page } };
