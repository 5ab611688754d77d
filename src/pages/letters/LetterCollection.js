import StatusMessage from '~/components/StatusMessage';

export default function LetterCollection() {
    return <StatusMessage icon="email-outline" title="No letters yet" body="Letters that you write appear here." />;
}
