import Page from '../../components/Page.js';

export default { Competitions: { component: Page } };
