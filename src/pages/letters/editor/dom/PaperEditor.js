'use dom';

import '~/letters/dom/letterPage.css';
import './paperEditor.css';

import { useEffect, useRef } from 'react';
import { EditorContent } from '@tiptap/react';

import { attachPaper } from '~/letters/dom/attachPaper';

import { FONT_FACE_RULES } from './fontFaces';
import FormatToolbar from './FormatToolbar';
import PageBar from './PageBar';
import TitleInput from './TitleInput';
import { useCaretVisibility } from './useCaretVisibility';
import { focusEditor, usePageEditor } from './usePageEditor';

function createColorProperties(colors) {
    return Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));
}

/**
 * The paper that a letter is written on, with its page and format controls. On a phone it runs in a web view, so its
 * props are JSON and its callbacks are asynchronous. Text comes in through `loadPage`, never as a prop: props are sent
 * again on every render, and a web view that the system has reloaded starts from the first ones.
 */
export default function PaperEditor({
    themeIds: { paletteId, stationeryId },
    page,
    labels,
    titleError,
    submitCount,
    colors,
    textScale,
    isActive,
    loadPage,
    onTitleChange,
    onPageChange,
    onSizeLimit,
    onSelectPage,
    onAddPage,
    onRemovePage,
}) {
    const scrollerRef = useRef(null);
    const pageRef = useRef(null);
    const { editor, loadedPage } = usePageEditor({ pageKey: page.key, labels, loadPage, onPageChange, onSizeLimit });

    useCaretVisibility(editor, scrollerRef);

    useEffect(() => attachPaper(pageRef.current, { paletteId, stationeryId }), [paletteId, stationeryId]);

    useEffect(() => {
        document.documentElement.style.fontSize = `${100 * textScale}%`;
    }, [textScale]);

    useEffect(() => {
        scrollerRef.current.scrollTo(0, 0);
    }, [page.key]);

    useEffect(() => {
        // React Native's Keyboard.dismiss does not reach a field inside a web view.
        if (!isActive) {
            pageRef.current.querySelector(':focus')?.blur();
        }
    }, [isActive]);

    return (
        <div className="paper-editor" style={createColorProperties(colors)}>
            <style>{FONT_FACE_RULES}</style>
            <div ref={scrollerRef} className="paper-scroller">
                <PageBar
                    page={page}
                    labels={labels}
                    onSelectPage={onSelectPage}
                    onAddPage={onAddPage}
                    onRemovePage={onRemovePage}
                />
                <div ref={pageRef} className="letter-page" translate="no">
                    <div className="letter-content" hidden={!loadedPage}>
                        {loadedPage?.isFirst && (
                            <TitleInput
                                label={labels.title}
                                initialTitle={loadedPage.title}
                                errorMessage={titleError}
                                submitCount={submitCount}
                                onChange={onTitleChange}
                                onSizeLimit={onSizeLimit}
                                onSubmit={() => focusEditor(editor, 'start')}
                            />
                        )}
                        <EditorContent editor={editor} className="body-field" />
                    </div>
                </div>
            </div>
            <FormatToolbar editor={editor} labels={labels} />
        </div>
    );
}
