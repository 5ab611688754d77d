import ControlButton from './ControlButton';

/** Turns, adds and removes pages. `page` is `{ index, count }`. */
export default function PageBar({ page: { index, count }, onSelectPage, onAddPage, onRemovePage }) {
    return (
        <nav aria-label="Pages" className="control-bar page-bar">
            <ControlButton icon="removePage" label="Remove page" isDisabled={count === 1} onPress={onRemovePage} />
            <span className="spacer" />
            <ControlButton
                icon="previous"
                label="Previous page"
                isDisabled={index === 0}
                onPress={() => onSelectPage(index - 1)}
            />
            <span role="status">{`Page ${index + 1} of ${count}`}</span>
            <ControlButton
                icon="next"
                label="Next page"
                isDisabled={index === count - 1}
                onPress={() => onSelectPage(index + 1)}
            />
            <span className="spacer" />
            <ControlButton icon="addPage" label="Add page" onPress={onAddPage} />
        </nav>
    );
}
