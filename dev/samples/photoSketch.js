export default { changes: [{ params: { strength: 30 } }] };
