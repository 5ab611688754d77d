export default { changes: [{ params: { grain: 100 } }, { params: { colorOrder: [4, 3, 2, 1, 0] } }] };
