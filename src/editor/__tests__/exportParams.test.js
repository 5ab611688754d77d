import { setParams } from '../document/documentEdits';
import { resolveItem } from '../document/items';

const TOOL = { outputFormats: ['pdf'] };

test('the print-shop switch applies to every item while a detached one is on screen', () => {
    const items = [true, false].map(isDetached => ({ photos: [], params: {}, defaultParams: {}, isDetached }));

    const document = setParams(TOOL, { params: {}, items }, 0, { isPrintShop: true });

    expect(document.items.map(item => resolveItem(TOOL, document, item).params.isPrintShop)).toEqual([true, true]);
});
