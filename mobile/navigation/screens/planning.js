import Page from '../../components/Page.js';

export default { Planner: { component: Page } };
