import StatusMessage from '~/components/status/StatusMessage';

/** Replaces a screen whose letter was deleted while it was open, as by an account deletion that ends late. */
export default function MissingLetter() {
    return (
        <StatusMessage
            icon="email-remove-outline"
            title="This letter was deleted"
            body="Go back to see your other letters."
        />
    );
}
