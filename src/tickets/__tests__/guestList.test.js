import { parseGuestList } from '../guestList';

const NAMES = ['Ada Lovelace', 'Hopper, Grace', '李明'];
const SEATED_GUESTS = [
    { name: 'Ada Lovelace', seat: 'A1' },
    { name: 'Hopper, Grace', seat: null },
    { name: '李明', seat: '12' },
];

function listNames(text) {
    return parseGuestList(text).map(guest => guest.name);
}

test.each([
    ['a name a line', 'Ada Lovelace\nHopper, Grace\n李明'],
    ['CRLF, empty rows and stray spaces', '\ufeff\r\n Ada\u00a0 Lovelace \r\n\r\nHopper, Grace\r\n\u3000李明\r\n'],
    ['numbers', '1. Ada Lovelace\n2) Hopper, Grace\n3、李明'],
    ['numbers without punctuation', '1 Ada Lovelace\n2 Hopper, Grace\n3 李明'],
    ['numbers and tabs from a word processor', '1.\tAda Lovelace\n2.\tHopper, Grace\n3.\t李明'],
    ['bullets and checkboxes', '• Ada Lovelace\n- [x] Hopper, Grace\n* 李明'],
    ['headings', 'Guest list\nFamily:\nAda Lovelace\nHopper, Grace\n朋友：\n李明'],
    ['a title above its numbers', '#接龙\nSaturday at ours\n\n1. Ada Lovelace\n2. Hopper, Grace\n3. 李明'],
    ['one CSV column', 'Name\nAda Lovelace\n"Hopper, Grace"\n李明\n'],
    ['semicolons on one line', 'Ada Lovelace; Hopper, Grace; 李明'],
    ['a column of email addresses', 'Ada Lovelace\ta@example.com\nHopper, Grace\tg@example.com\n李明\t'],
])('a list with %s gives its names without seats', (_, text) => {
    expect(parseGuestList(text)).toEqual(NAMES.map(name => ({ name, seat: null })));
});

test.each([
    ['tabs', 'Ada Lovelace\tA1\nHopper, Grace\t\n李明\t12'],
    ['a header', 'Name\tSeat\nAda Lovelace\tA1\nHopper, Grace\t\n\t\n李明\t12'],
    [
        'a title, other columns and a total',
        'Party\n#\tSeat\tRSVP\tGuest\n1\tA1\tYes\tAda Lovelace\n2\t\t\tHopper, Grace\n3\t12\t\t李明\nTotal\t\t\t3',
    ],
    ['a Chinese header', '序号\t姓名\t座位号\n1\tAda Lovelace\tA1\n2\tHopper, Grace\t\n3\t李明\t12'],
    ['CSV', 'name,seat\nAda Lovelace,A1\n"Hopper, Grace",\n李明,12'],
    ['semicolons', 'Ada Lovelace;A1\nHopper, Grace;\n李明;12'],
    ['a Markdown table', '| Name | Seat |\n| --- | --- |\n| Ada Lovelace | A1 |\n| Hopper, Grace | |\n| 李明 | 12 |'],
    ['typed seats', '1. Ada Lovelace - A1\n2. Hopper, Grace\n3. 李明，12'],
])('a list with %s gives its names and seats', (_, text) => {
    expect(parseGuestList(text)).toEqual(SEATED_GUESTS);
});

test.each([
    'Martin Luther King, Jr.',
    '"Buzz" Aldrin',
    'Jean-Luc O’Neill',
    '50 Cent',
    'Sam +1',
    'Henry Ford, III',
    '<b>=1+1</b>',
])('the name %s is unchanged', name => {
    expect(listNames(`${name}\nAda`)).toEqual([name, 'Ada']);
});

test.each([
    ['Last name\tFirst name\nLovelace\tAda', 'Ada Lovelace'],
    ['姓\t名\n李\t明', '李明'],
])('the name columns of %j are joined', (text, expectedName) => {
    expect(listNames(text)).toEqual([expectedName]);
});

test('a line with more commas than a name holds is a list', () => {
    expect(listNames('Ann, Bob, Cat, Dan, Eve')).toEqual(['Ann', 'Bob', 'Cat', 'Dan', 'Eve']);
});

test('a Chinese seat can follow a space', () => {
    expect(parseGuestList('张三 3排5座')).toEqual([{ name: '张三', seat: '3排5座' }]);
});

test('Chinese commas separate names', () => {
    expect(listNames('张三、李四，王五')).toEqual(['张三', '李四', '王五']);
});

test('two guests with one name are both kept', () => {
    expect(listNames('Sam\nSam')).toEqual(['Sam', 'Sam']);
});

test.each(['', ' \n\t\n', 'Name\tSeat'])('%j has no guest', text => {
    expect(parseGuestList(text)).toEqual([]);
});
