import { movePhoto } from '~/editor/document/documentEdits';
import { resolveItem } from '~/editor/document/items';
import { addMissingPhotos } from '~/editor/document/openDocument';

import { createBatchTool, createDatedPhoto } from '../../../test/editor/createBatchTool';
import { createTestSession } from '../../../test/editor/createTestSession';

const TOOL = createBatchTool();

function createBatchSession(firstYear, ...otherYears) {
    const session = createTestSession(TOOL, { photos: [createDatedPhoto(firstYear)] });
    const items = otherYears.map(year => ({ photos: [createDatedPhoto(year)] }));
    session.spliceItems(1, 0, items);
    session.showItem(0);
    return session;
}

function listValues(session, paramName) {
    const { document } = session.getState();
    return document.items.map(item => resolveItem(TOOL, document, item).params[paramName]);
}

describe('a batch', () => {
    test('applies a shared parameter to every item', () => {
        const session = createBatchSession(2001, 2002);

        session.updateParams({ styleId: 'wide' });

        expect(listValues(session, 'styleId')).toEqual(['wide', 'wide']);
    });

    test('applies an item parameter only to the item on screen', () => {
        const session = createBatchSession(2001, 2002);

        session.updateParams({ styleId: 'wide', caption: 'One' });

        expect(listValues(session, 'caption')).toEqual(['One', '']);
    });

    test('shares a parameter that is set to the default of the item on screen', () => {
        const session = createBatchSession(2001, 2002);

        session.updateParams({ ink: '2001-01-01' });

        expect(listValues(session, 'ink')).toEqual(['2001-01-01', '2001-01-01']);
    });

    test.each([
        ['a replaced photo', session => session.updateDocument({ photos: [createDatedPhoto(2003)] })],
        ['an added item', session => session.spliceItems(2, 0, [{ photos: [createDatedPhoto(2003)] }])],
        ['a reset', session => session.resetDocument()],
    ])('keeps a uniform default after %s', (_, applyEdit) => {
        const session = createBatchSession(2001, 2002);
        session.showItem(1);
        session.updateParams({ caption: 'Two' });

        applyEdit(session);

        expect(new Set(listValues(session, 'backdrop'))).toEqual(new Set(['2001-01-01']));
    });

    test('isolates the edits of a detached item', () => {
        const session = createBatchSession(2001, 2002);
        session.setItemDetached(true);

        session.updateParams({ styleId: 'wide' });

        expect(listValues(session, 'styleId')).toEqual(['wide', 'plain']);
    });

    test('discards the edits of an item that is attached again', () => {
        const session = createBatchSession(2001, 2002);
        session.setItemDetached(true);
        session.updateParams({ styleId: 'wide' });

        session.setItemDetached(false);

        expect(listValues(session, 'styleId')).toEqual(['plain', 'plain']);
    });

    test('shows the item whose edit is undone', () => {
        const session = createBatchSession(2001, 2002);
        session.updateParams({ caption: 'One' });
        session.showItem(1);

        session.undo();

        expect(session.getState()).toMatchObject({ itemIndex: 0, params: { caption: '' } });
    });

    test('keeps the text of the other items at a reset', () => {
        const session = createBatchSession(2001, 2002);
        session.updateItem(1, { params: { caption: 'Two' } });
        session.updateParams({ caption: 'One' });

        session.resetDocument();

        expect(listValues(session, 'caption')).toEqual(['', 'Two']);
    });

    describe('with one item replaced by two', () => {
        let session;

        beforeEach(() => {
            const parts = [2003, 2004].map(year => ({ photos: [createDatedPhoto(year)], params: { caption: 'Part' } }));
            session = createBatchSession(2001, 2002);
            session.spliceItems(0, 1, parts);
        });

        test('has the new items at its index', () => {
            expect(listValues(session, 'caption')).toEqual(['Part', 'Part', '']);
        });

        test('restores it in one undo step', () => {
            session.undo();

            expect(listValues(session, 'date')).toEqual(['2001-01-01', '2002-01-01']);
        });
    });

    test('shows the previous item after the last one is removed', () => {
        const session = createBatchSession(2001, 2002);

        session.spliceItems(1, 1);

        expect(session.getState().params.date).toBe('2001-01-01');
    });

    test('rejects more than maxItemCount items', () => {
        const session = createBatchSession(2001);

        expect(() => session.spliceItems(1, 0, Array(30).fill({}))).toThrow(RangeError);
    });

    describe('of 200 items with shared photos', () => {
        let session;

        beforeEach(() => {
            const tool = createBatchTool({ maxItemCount: 200, hasSharedPhotos: true, getItemTitle: () => 'Guest' });
            session = createTestSession(tool, { photos: [createDatedPhoto(2001)] });
            session.spliceItems(1, 0, Array(199).fill({}));
        });

        test('has a unique id for each item', () => {
            expect(new Set(session.getState().document.items.map(item => item.id)).size).toBe(200);
        });

        test('applies a crop to every item', () => {
            const photos = [{ ...createDatedPhoto(2001), crop: { zoom: 2 } }];

            session.updateDocument({ photos });

            expect(new Set(session.getState().document.items.map(item => item.photos))).toEqual(new Set([photos]));
        });
    });

    test('keeps the text of an item whose missing photo is picked again', () => {
        const items = [
            { id: 'kept', photos: [createDatedPhoto(2001)], params: {} },
            { id: 'lost', photos: [], params: { caption: 'Two' } },
        ];

        const document = addMissingPhotos(TOOL, { items }, [createDatedPhoto(2002)]);

        expect(document.items).toEqual([items[0], { ...items[1], photos: [createDatedPhoto(2002)] }]);
    });
});

describe('after the photo is replaced', () => {
    test.each([
        ['a default follows it', {}, '2002-01-01'],
        ['a value that was read from the old photo follows it', { defaultParams: { date: '1999-01-01' } }, '2002-01-01'],
        ['a value that the user set stays', { params: { date: '1999-01-01' } }, '1999-01-01'],
    ])('%s', (_, changes, expectedDate) => {
        const session = createBatchSession(2001);
        session.updateDocument(changes);

        session.updateDocument({ photos: [createDatedPhoto(2002)] });

        expect(session.getState().params.date).toBe(expectedDate);
    });
});

test('undo restores the output format', () => {
    const session = createBatchSession(2001);
    session.updateDocument({ outputFormat: 'png' });
    session.updateDocument({ outputFormat: 'jpeg' });

    session.undo();

    expect(session.getState().outputFormat).toBe('png');
});

test('a change of the page parameter is not an edit', () => {
    const session = createTestSession(createBatchTool({ pageParamName: 'month' }), { photos: [createDatedPhoto(2001)] });

    session.updateParams({ month: 4 });

    expect(session.getState()).toMatchObject({ params: { month: 4 }, view: { pageIndex: 4 }, undoStack: [] });
    expect(session.hasChanges()).toBe(false);
});

test('reset restores the order of the photos', () => {
    const photos = [2001, 2002, 2003].map(createDatedPhoto);
    const session = createTestSession(TOOL, { photos });
    session.updateDocument({ photos: movePhoto(movePhoto(photos, 0, 2), 1, 0) });

    session.resetDocument();

    expect(session.getState().photos).toEqual(photos);
    expect(session.getState().isEdited).toBe(false);
});
