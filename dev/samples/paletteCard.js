export default {
    listChanges: ([{ fileName }]) => [
        { params: { title: 'The long way home, by the lake' } },
        { params: { pickedColors: { fileName, hexesByIndex: { 0: '#C0432F' } } } },
    ],
};
