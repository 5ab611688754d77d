import { Extension } from '@tiptap/core';
import { Bold } from '@tiptap/extension-bold';
import { Document } from '@tiptap/extension-document';
import { HardBreak } from '@tiptap/extension-hard-break';
import { Highlight } from '@tiptap/extension-highlight';
import { Italic } from '@tiptap/extension-italic';
import { Paragraph } from '@tiptap/extension-paragraph';
import { Text } from '@tiptap/extension-text';
import { Placeholder, UndoRedo } from '@tiptap/extensions';
import { Fragment, Slice } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { isTextTooComplex } from '~/letters/textLimits';

import { convertPastedHtml } from './paste/convertPastedHtml';

// The caret stays this far from the page bar and the toolbar.
const CARET_MARGINS_PX = { top: 60, bottom: 36, left: 0, right: 0 };

function getSizeBytes(doc) {
    return new TextEncoder().encode(JSON.stringify(doc)).length;
}

function isDocumentTooComplex(doc) {
    return isTextTooComplex(doc.textBetween(0, doc.content.size, '\n', '\n'));
}

/**
 * Rejects an edit that takes the page past the command `setMaxSize(sizeBytes)` or past the readers' text limits, and emits
 * the event 'sizeLimit'.
 */
const SizeLimit = Extension.create({
    name: 'sizeLimit',
    addStorage: () => ({ maxSizeBytes: 0 }),
    addCommands() {
        return {
            setMaxSize: maxSizeBytes => () => {
                this.storage.maxSizeBytes = maxSizeBytes;
                return true;
            },
        };
    },
    addProseMirrorPlugins() {
        // Every edit is checked, because an Android keyboard inserts its clipboard without a paste event.
        const filterTransaction = ({ doc, docChanged }, state) => {
            const sizeBytes = docChanged ? getSizeBytes(doc) : 0;
            const isTooLarge = sizeBytes > this.storage.maxSizeBytes && sizeBytes > getSizeBytes(state.doc);
            const isRejected = isTooLarge || (docChanged && isDocumentTooComplex(doc) && !isDocumentTooComplex(state.doc));
            if (isRejected) {
                this.editor.emit('sizeLimit');
            }
            return !isRejected;
        };
        return [new Plugin({ filterTransaction })];
    },
});

// ProseMirror's own parser drops the blank lines of plain text.
function parsePastedText(text, $position) {
    const { schema } = $position.doc.type;
    const paragraphs = text
        .split(/\r\n?|\n/)
        .map(line => schema.node('paragraph', null, line === '' ? null : schema.text(line, $position.marks())));
    return Slice.maxOpen(Fragment.from(paragraphs));
}

// The schema is that of a letter page, so a paste keeps only its text and the three marks.
const EDITOR_OPTIONS = {
    extensions: [
        Document,
        Paragraph.configure({ HTMLAttributes: { dir: 'auto' } }),
        Text,
        HardBreak,
        Bold,
        Italic,
        Highlight,
        UndoRedo,
        Placeholder.configure({ placeholder: ({ editor }) => editor.options.editorProps.attributes['aria-placeholder'] }),
        SizeLimit,
    ],
    // These rules would turn typed or pasted *asterisks* into marks.
    enableInputRules: false,
    enablePasteRules: false,
    // TipTap's styles turn ligatures off and wrap spaces differently from the readers.
    injectCSS: false,
    coreExtensionOptions: { clipboardTextSerializer: { blockSeparator: '\n' } },
    editorProps: {
        clipboardTextParser: parsePastedText,
        transformPastedHTML: convertPastedHtml,
        scrollMargin: CARET_MARGINS_PX,
        scrollThreshold: CARET_MARGINS_PX,
    },
};

/** Creates the TipTap options for a text with the accessible name `label`. */
export function createEditorOptions(label, placeholder) {
    const attributes = {
        class: 'letter-body',
        role: 'textbox',
        'aria-label': label,
        'aria-placeholder': placeholder,
        'aria-multiline': 'true',
    };
    return { ...EDITOR_OPTIONS, editorProps: { ...EDITOR_OPTIONS.editorProps, attributes } };
}
