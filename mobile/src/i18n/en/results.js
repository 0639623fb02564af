export default { pr: 'PR' };
