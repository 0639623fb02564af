import Page from '../../components/Page.js';

export default { CoachHome: { component: Page } };
