const AlertsBell = () => null;

export default AlertsBell;
