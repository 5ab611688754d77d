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
    ['CRLF, empty rows and extra white space', '\ufeff\r\n Ada\u00a0 Lovelace \r\n\r\nHopper, Grace\r\n\u3000李明\r\n'],
    ['numbers', '1. Ada Lovelace\n2) Hopper, Grace\n3、李明'],
    ['numbers without punctuation', '1 Ada Lovelace\n2 Hopper, Grace\n3 李明'],
    ['numbers and tabs from a word processor', '1.\tAda Lovelace\n2.\tHopper, Grace\n3.\t李明'],
    ['bullets and checkboxes', '• Ada Lovelace\n- [x] Hopper, Grace\n* 李明'],
    ['headings', 'Guest list\nFamily:\nAda Lovelace\nHopper, Grace\n朋友：\n李明'],
    ['a title above its numbers', '#接龙\nSaturday at ours\n\n1. Ada Lovelace\n2. Hopper, Grace\n3. 李明'],
    ['one CSV column', 'Name\nAda Lovelace\n"Hopper, Grace"\n李明\n'],
    ['semicolons on one line', 'Ada Lovelace; Hopper, Grace; 李明'],
    ['a column of email addresses', 'Ada Lovelace\ta@example.com\nHopper, Grace\tg@example.com\n李明\t'],
    ['telephone numbers and replies', 'Ada Lovelace\t07700 900123\nHopper, Grace\t+44 7700 900456\tYes\n李明\tYes'],
    ['the recipients of an email', 'Ada Lovelace <a@example.com>, "Hopper, Grace" <g@example.com>; 李明 <l@example.com>'],
    ['CSV email addresses', 'Ada Lovelace,a@example.com\n"Hopper, Grace",g@example.com\n李明,'],
    ['typed email addresses', 'Ada Lovelace, a@example.com\nHopper, Grace (g@example.com)\n李明 l@example.com'],
    ['a heading and nested markers from a word processor', 'Friends:\n1.\tAda Lovelace\na.\tHopper, Grace\no\t李明'],
    ['semicolons on several lines', 'Ada Lovelace; Hopper, Grace;\n李明'],
    ['one spreadsheet row', 'Ada Lovelace\tHopper, Grace\t李明'],
    ['numbers only under a later heading', 'Ada Lovelace\nChildren:\n1. Hopper, Grace\n2. 李明'],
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
    ['seats after email addresses', 'Ada Lovelace\ta@example.com\tA1\nHopper, Grace\tg@example.com\t\n李明\t\t12'],
    ['CSV without a header', '1,Ada Lovelace,A1\n2,"Hopper, Grace",\n3,李明,12'],
    ['typed seats after bullets and tabs', '•\tAda Lovelace, A1\n•\tHopper, Grace\n•\t李明 (12)'],
    ['a typed header and an unquoted comma', 'Name, Seat\nAda Lovelace, A1\nHopper, Grace,\n李明, 12'],
])('a list with %s gives its names and seats', (_, text) => {
    expect(parseGuestList(text)).toEqual(SEATED_GUESTS);
});

test.each([
    'Martin Luther King, Jr.',
    '"Buzz" Aldrin',
    'Jean-Luc O’Neill',
    '50 Cent',
    'Sam +1',
    'sam@example.com',
    'Henry Ford, III',
    '<b>=1+1</b>',
])('the name %s is unchanged', name => {
    expect(listNames(`${name}\nAda`)).toEqual([name, 'Ada']);
});

test.each([
    ['Last name\tFirst name\nLovelace\tAda', 'Ada Lovelace'],
    ['姓\t名\n李\t明', '李明'],
    ['Ada\tLovelace\tA1', 'Ada Lovelace'],
])('the name columns of %j are joined', (text, expectedName) => {
    expect(listNames(text)).toEqual([expectedName]);
});

test('a line with more commas than a name can contain is a list', () => {
    expect(listNames('Ann, Bob, Cat, Dan, Eve')).toEqual(['Ann', 'Bob', 'Cat', 'Dan', 'Eve']);
});

test.each([
    ['Ann, Bob, Cat', ['Ann', 'Bob', 'Cat']],
    ['Ann Lee, Bob Ray and Cat Wu', ['Ann Lee', 'Bob Ray', 'Cat Wu']],
    ['张三,李四', ['张三', '李四']],
    ['Hopper, Grace', ['Hopper, Grace']],
    ['King, Martin Luther, Jr.', ['King, Martin Luther, Jr.']],
])('the only line %j has the names %j', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
});

test.each([
    ['Ann\tA1\nGuest\tA2\nBob\tA3', ['Ann', 'Guest', 'Bob']],
    ['Ann\tGuest\nBob\tHost\nCat\tGuest', ['Ann', 'Bob', 'Cat']],
])('the word Guest in %j is not a header', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
});

test.each(['A1\tAda', 'Ada A1', 'Student name\tClass\tSeat\nAda\t4B\tA1'])('%j is Ada in seat A1', text => {
    expect(parseGuestList(text)).toEqual([{ name: 'Ada', seat: 'A1' }]);
});

test('a table heading is the seat of the guests under it', () => {
    expect(parseGuestList('Table 1\nAnn\nBob\n\nTable 2:\n1. Cat')).toEqual([
        { name: 'Ann', seat: 'Table 1' },
        { name: 'Bob', seat: 'Table 1' },
        { name: 'Cat', seat: 'Table 2' },
    ]);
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
