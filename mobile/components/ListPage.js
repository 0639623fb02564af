import { FlatList } from 'react-native';
import { GAP } from '../src/theme/index.js';
import Column from './Column.js';
import Page from './Page.js';

/** A Page for a list of any length. It takes FlatList's props; items are keyed by `key` or `id`. */
const ListPage = ({ header, empty, ...props }) => (
    <Page
        Scroller={FlatList}
        isRefreshable
        windowSize={7}
        ListHeaderComponent={header ? <Column gap={GAP}>{header}</Column> : null}
        ListEmptyComponent={empty}
        {...props}
    />
);

export default ListPage;
