import JoinTeamScreen from '../../screens/athlete/JoinTeamScreen.js';
import MyTeamsScreen from '../../screens/athlete/MyTeamsScreen.js';
import CoachHomeScreen from '../../screens/coach/CoachHomeScreen.js';
import TeamScreen from '../../screens/coach/TeamScreen.js';

export default {
    CoachHome: { component: CoachHomeScreen },
    Team: { component: TeamScreen, title: 'teams.team' },
    JoinTeam: { component: JoinTeamScreen, title: 'teams.join.title' },
    MyTeams: { component: MyTeamsScreen, title: 'teams.mine.title' },
};
