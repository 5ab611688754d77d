/** Goes back from the screen of `navigation`, unless the user has already left it during an asynchronous task. */
export function closeScreen(navigation) {
    if (navigation.isFocused()) {
        navigation.goBack();
    }
}
