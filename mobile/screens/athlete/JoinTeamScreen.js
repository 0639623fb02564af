import JoinTeamForm from '../../components/teams/JoinTeamForm.js';

const JoinTeamScreen = ({ navigation }) => (
    <JoinTeamForm onJoined={() => navigation.isFocused() && navigation.goBack()} />
);

export default JoinTeamScreen;
