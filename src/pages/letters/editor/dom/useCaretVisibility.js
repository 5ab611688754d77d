import { useEffect } from 'react';

/** Keeps the caret and the controls on screen while the keyboard opens. */
export function useCaretVisibility(editor, scrollerRef) {
    useEffect(() => {
        // The app shrinks the web view to the space above the keyboard.
        const resizeObserver = new ResizeObserver(() => editor.isFocused && editor.commands.scrollIntoView());
        // iOS also scrolls the whole document to the caret, even when the web view's scrolling is off.
        const resetDocumentScroll = () => window.scrollTo(0, 0);

        resizeObserver.observe(scrollerRef.current);
        window.addEventListener('scroll', resetDocumentScroll);
        return () => {
            resizeObserver.disconnect();
            window.removeEventListener('scroll', resetDocumentScroll);
        };
    }, [editor, scrollerRef]);
}
