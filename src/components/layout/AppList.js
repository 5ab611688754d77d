import { FlashList } from '@shopify/flash-list';

// By default FlashList scrolls to keep its first row in place, which hides an item that is added above it.
const POSITION_OPTIONS = { disabled: true };

/** A FlashList for items that are sorted newest first. Each item has an `id`. */
export default function AppList(listProps) {
    return <FlashList keyExtractor={item => item.id} maintainVisibleContentPosition={POSITION_OPTIONS} {...listProps} />;
}
