import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import { getPlainText } from '~/letters/document';

import { createPage } from './contentFactories';

/** Stands in for the editor's web view, which Jest cannot render. It has no formatting. */
export default function FakePaperEditor({
    dom,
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
        <View testID="web-view" {...dom}>
            {loadedPage.isFirst && (
                <TextInput aria-label="Title" defaultValue={loadedPage.title} onChangeText={onTitleChange} />
            )}
            <Text>{titleError}</Text>
            <TextInput
                aria-label="Letter text"
                defaultValue={getPlainText([loadedPage.document])}
                onChangeText={text => onPageChange(page.key, createPage(text))}
            />
            <Text>{`Page ${page.index + 1} of ${page.count}`}</Text>
            <Pressable role="button" aria-label="Next page" onPress={() => onSelectPage(page.index + 1)} />
            <Pressable role="button" aria-label="Add page" onPress={onAddPage} />
            <Pressable role="button" aria-label="Remove page" onPress={onRemovePage} />
        </View>
    );
}
