import { useState } from 'react';

/** Keeps the selected items of a list, each with an `id`, in the order of their selection. Null means no selection mode. */
export function useSelection(initialItems) {
    const [selectedItems, setSelectedItems] = useState(initialItems);

    function toggleItem(item) {
        setSelectedItems(items => {
            const otherItems = items.filter(({ id }) => id !== item.id);
            return otherItems.length < items.length ? otherItems : [...items, item];
        });
    }

    return { selectedItems, selectedIds: selectedItems?.map(({ id }) => id), toggleItem, setSelectedItems };
}
