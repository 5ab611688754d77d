export default { changes: [{ params: { title: 'The long way home, by the lake' } }] };
