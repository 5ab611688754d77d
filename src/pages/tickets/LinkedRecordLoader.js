import RecordLoader from '~/components/status/RecordLoader';
import { creationCollection } from '~/store/reducers/collections';

/** A RecordLoader for ticket stubs or stamps, which also loads the creations that hold their pictures. */
export default function LinkedRecordLoader({ children, ...loaderProps }) {
    return (
        <RecordLoader {...loaderProps}>
            <RecordLoader collection={creationCollection}>{children}</RecordLoader>
        </RecordLoader>
    );
}
