import Page from '../../components/Page.js';

export default { Results: { component: Page } };
