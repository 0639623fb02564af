import ExportScreen from '../../screens/coach/ExportScreen.js';
import ImportScreen from '../../screens/ImportScreen.js';

export default {
    Export: { component: ExportScreen, title: 'exporting.title' },
    Import: { component: ImportScreen, title: 'importing.title' },
};
