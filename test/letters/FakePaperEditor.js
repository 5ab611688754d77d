import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import { getPlainText } from '~/letters/document';

import { createPage, createParagraph, createText } from './contentFactories';

const MARK_LABELS = { bold: 'Bold', italic: 'Italic', highlight: 'Highlight' };

function PageInput({ document, onChange }) {
    const [text, setText] = useState(getPlainText([document]));
    const [markTypes, setMarkTypes] = useState(document.content[0].content?.[0].marks?.map(mark => mark.type) ?? []);

    function updatePage(nextText, nextMarkTypes) {
        setText(nextText);
        setMarkTypes(nextMarkTypes);
        onChange(createPage(createParagraph(nextText && createText(nextText, ...nextMarkTypes))));
    }

    return (
        <>
            <TextInput aria-label="Letter text" value={text} onChangeText={nextText => updatePage(nextText, markTypes)} />
            {Object.entries(MARK_LABELS).map(([type, label]) => (
                <Pressable
                    key={type}
                    role="button"
                    aria-label={label}
                    aria-selected={markTypes.includes(type)}
                    onPress={() => updatePage(text, [...markTypes, type])}
                />
            ))}
        </>
    );
}

/** Stands in for the editor's web view, which Jest cannot render. A mark applies to the whole page. */
export default function FakePaperEditor({
    page,
    titleError,
    loadPage,
    onTitleChange,
    onPageChange,
    onSelectPage,
    onAddPage,
    onRemovePage,
}) {
    const [loadedPage, setLoadedPage] = useState(null);
    const requestPage = useEffectEvent(key => loadPage(key));

    useEffect(() => {
        requestPage(page.key).then(result => setLoadedPage({ ...result, key: page.key }));
    }, [page.key]);

    if (loadedPage?.key !== page.key) {
        return null;
    }
    return (
        <View>
            {loadedPage.isFirst && (
                <TextInput aria-label="Title" defaultValue={loadedPage.title} onChangeText={onTitleChange} />
            )}
            <Text>{titleError}</Text>
            <PageInput document={loadedPage.document} onChange={document => onPageChange(page.key, document)} />
            <Text>{`Page ${page.index + 1} of ${page.count}`}</Text>
            <Pressable role="button" aria-label="Next page" onPress={() => onSelectPage(page.index + 1)} />
            <Pressable role="button" aria-label="Add page" onPress={onAddPage} />
            <Pressable role="button" aria-label="Remove page" onPress={onRemovePage} />
        </View>
    );
}
