import Page from '../../components/Page.js';

export default { Insights: { component: Page } };
