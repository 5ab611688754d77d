import ControlButton from './ControlButton';

/** Turns, adds and removes pages. `page` is `{ index, count }`. */
export default function PageBar({ page: { index, count }, labels, onSelectPage, onAddPage, onRemovePage }) {
    return (
        <nav aria-label={labels.pages} className="control-bar page-bar">
            <ControlButton icon="removePage" label={labels.removePage} isDisabled={count === 1} onPress={onRemovePage} />
            <span className="spacer" />
            <ControlButton
                icon="previous"
                label={labels.previousPage}
                isDisabled={index === 0}
                onPress={() => onSelectPage(index - 1)}
            />
            <span role="status">{labels.pageStatus}</span>
            <ControlButton
                icon="next"
                label={labels.nextPage}
                isDisabled={index === count - 1}
                onPress={() => onSelectPage(index + 1)}
            />
            <span className="spacer" />
            <ControlButton icon="addPage" label={labels.addPage} onPress={onAddPage} />
        </nav>
    );
}
