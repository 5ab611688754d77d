// Stroked paths on a 24 × 24 grid. The app's icon font is not loaded in the web view.
const ICON_PATHS = {
    bold: 'M7.5 5H13a3.4 3.4 0 0 1 0 6.8H7.5h6.2a3.6 3.6 0 0 1 0 7.2H7.5ZM8.5 5v14',
    italic: 'M10.5 5h7M6.5 19h7M14 5l-4 14',
    highlight: 'M8 11l7.5-7.5 4.5 4.5-7.5 7.5ZM8 11l-1 3.5L4.5 17H9l3.5-1.5M4 21h16',
    undo: 'M9 5 4.5 9.5 9 14M4.5 9.5H15a4.75 4.75 0 0 1 0 9.5h-4',
    redo: 'M15 5l4.5 4.5L15 14M19.5 9.5H9A4.75 4.75 0 0 0 9 19h4',
    hideKeyboard: 'M3 4h18v11H3ZM7 8h0M10.3 8h0M13.7 8h0M17 8h0M9 11.5h6M9 18.5l3 2.5 3-2.5',
    previous: 'M14.5 6l-6 6 6 6',
    next: 'M9.5 6l6 6-6 6',
    addPage: 'M5.5 3H14l4.5 4.5V21h-13ZM12 10v6M9 13h6',
    removePage: 'M5.5 3H14l4.5 4.5V21h-13ZM9 13h6',
};

/** An icon button that leaves the focus in the text, so that the keyboard stays open. */
export default function ControlButton({ icon, label, isPressed, isDisabled, className, onPress }) {
    return (
        <button
            type="button"
            className={className}
            aria-label={label}
            aria-pressed={isPressed}
            // A button with the disabled attribute gets no mousedown, so a tap on it would close the keyboard.
            aria-disabled={isDisabled}
            onMouseDown={event => event.preventDefault()}
            onClick={() => !isDisabled && onPress()}
        >
            <svg viewBox="0 0 24 24" aria-hidden>
                <path d={ICON_PATHS[icon]} />
            </svg>
        </button>
    );
}
