// Each sample follows the markup that its app writes to the clipboard, without the styles that have no bearing on text.
// `expectedLines` are the HTML of the editor's paragraphs.

const DOCS_SPAN_STYLE =
    'background-color:transparent;font-weight:400;font-style:normal;white-space:pre;white-space:pre-wrap;';
const WORD_HEAD = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><meta name=ProgId content=Word.Document>
<!--[if gte mso 9]><xml><w:WordDocument><w:View>Normal</w:View></w:WordDocument></xml><![endif]-->
<style><!-- p.MsoNormal {margin-bottom:8.0pt;} @list l0:level1 {mso-level-tab-stop:none;} v\\:* {behavior:url(#default#VML);} --></style></head>`;

function createDocsSpan(text, style = '') {
    return `<span style="${DOCS_SPAN_STYLE}${style}">${text}</span>`;
}

function createDocsParagraph(html) {
    return `<p dir="ltr" style="line-height:1.38;margin-top:0pt;margin-bottom:0pt;">${html}</p>`;
}

function createDocsItem(text, listStyle) {
    return `<li dir="ltr" style="list-style-type:${listStyle};white-space:pre;">${createDocsParagraph(createDocsSpan(text))}</li>`;
}

function createWordItem(marker, text, level) {
    return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span><span
style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;&nbsp;
</span></span></span><![endif]>${text}<o:p></o:p></p>`;
}

export const CLIPBOARD_SAMPLES = [
    {
        source: 'Google Docs',
        html: [
            '<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1">',
            createDocsParagraph(createDocsSpan('Dear ') + createDocsSpan('Anna', 'font-weight:700;')),
            '<br>',
            createDocsParagraph(
                createDocsSpan('Come', 'background-color:#fff2cc;') + createDocsSpan('  soon', 'font-style:italic;'),
            ),
            `<ol>${createDocsItem('Pack', 'decimal')}<ol>${createDocsItem('Socks', 'lower-alpha')}</ol>${createDocsItem('Go', 'decimal')}</ol>`,
            createDocsParagraph(`<a href="https://example.com/map">${createDocsSpan('the map')}</a>`),
            '</b><br class="Apple-interchange-newline">',
        ].join(''),
        expectedLines: [
            'Dear <strong>Anna</strong>',
            '',
            '<mark>Come</mark><em>  soon</em>',
            '1. Pack',
            '    a. Socks',
            '2. Go',
            'the map (https://example.com/map)',
        ],
    },
    {
        source: 'Word',
        html: [
            `${WORD_HEAD}<body lang=EN-GB><!--StartFragment-->`,
            `<p class=MsoNormal>Dear\r\n<span style='background:yellow;mso-highlight:yellow'>Anna</span><o:p></o:p></p>`,
            '<p class=MsoNormal><o:p>&nbsp;</o:p></p>',
            createWordItem('1.', 'Pack', 1),
            createWordItem('o', 'Socks', 2),
            '<table class=MsoTableGrid>\r\n <tr>\r\n  <td>\r\n  <p class=MsoNormal>Mon<o:p></o:p></p>\r\n  </td>',
            '<td><p class=MsoNormal>10</p></td><td><p class=MsoNormal>5</p></td></tr></table><!--EndFragment--></body></html>',
        ].join('\r\n\r\n'),
        expectedLines: ['Dear <mark>Anna</mark>', '', '1. Pack', '    • Socks', 'Mon | 10 | 5'],
    },
    {
        source: 'Apple Notes',
        html: `<html><head><title></title><meta name="Generator" content="Cocoa HTML Writer"><style type="text/css">
p.p1 {margin: 0.0px; font: 17.0px '.AppleSystemUIFont'}
span.s1 {font-weight: normal; font-style: normal}
span.s2 {font-weight: bold; font-style: normal}
ol.ol1 {list-style-type: decimal}
</style></head><body>
<p class="p1"><span class="s1">Dear </span><span class="s2">Anna</span></p>
<p class="p1"><span class="s1"></span><br></p>
<ol class="ol1">
<li class="li1"><span class="s1">Pack<span class="Apple-tab-span" style="white-space:pre">\t</span>now</span></li>
</ol>
</body></html>`,
        expectedLines: ['Dear <strong>Anna</strong>', '', '1. Pack\tnow'],
    },
    {
        source: 'Gmail',
        html:
            '<div dir="ltr" style="font-weight: 400; white-space: normal; background-color: rgb(255, 255, 255);">Dear Anna,' +
            '<div><br></div><div>Ask <a href="mailto:tom@example.com">Tom</a> or see ' +
            '<a href="http://www.example.com/">www.example.com</a>.<br></div><div><ul><li>Tea <img data-emoji="☕" alt="☕"><img alt="Logo"></li></ul></div></div>',
        expectedLines: ['Dear Anna,', '', 'Ask Tom (tom@example.com) or see www.example.com.', '• Tea ☕'],
    },
    {
        source: 'Google Sheets',
        html:
            '<google-sheets-html-origin><style type="text/css"><!--td {border: 1px solid #ccc;}--></style><table><colgroup><col></colgroup><tbody>' +
            '<tr><td style="font-weight:bold;">Mon</td><td>10</td><td style="background-color:#ffff00;">5</td></tr>' +
            '<tr><td>Tue</td><td></td><td>two<br>lines</td></tr></tbody></table></google-sheets-html-origin>',
        expectedLines: ['<strong>Mon</strong> | 10 | <mark>5</mark>', 'Tue |  | two lines'],
    },
    {
        source: 'a page with selector lists',
        html: '<style>p.a, span.b {font-weight:bold} p.c, p > span {font-style:italic}</style><p class="x a">1</p><p class="b">2<span>3</span></p>',
        expectedLines: ['<strong>1</strong>', '2<em>3</em>'],
    },
    {
        source: 'Excel',
        html: `<html><head><style><!-- td {font-weight:400; white-space:nowrap;} .xl65 {font-weight:700;} --></style></head><body>
<table><!--StartFragment-->
 <col width=64 span=3>
 <tr height=20>
  <td class=xl65>Mon</td>
  <td align=right>10</td>
  <td align=right>5</td>
 </tr>
<!--EndFragment--></table></body></html>`,
        expectedLines: ['<strong>Mon</strong> | 10 | 5'],
    },
    {
        source: 'a web page in dark mode',
        html: '<ol start="4" type="I" style="background-color: rgb(21, 32, 43)"><li>Four<br>more</li><li>Five</li></ol><pre>a\n\n b</pre>',
        expectedLines: ['IV. Four', '    more', 'V. Five', 'a', '', ' b'],
    },
    {
        source: 'an email that is laid out with tables',
        html: '<div style="display:none">Preview</div><table><tr><td></td><td><p>One</p><p>Two</p></td></tr></table>',
        expectedLines: ['One', 'Two'],
    },
];

export const BLANK_LINE_SAMPLES = [
    '<p>One</p><p></p><p>Two</p>',
    '<p>One</p><p><br></p><p>Two</p>',
    '<p>One</p>\n<p>&nbsp;</p>\n<p>Two</p>',
    '<p>One</p><br><p>Two</p>',
    '<p>One<br><br></p><p>Two</p>',
    '<div>One<br></div><div><div><b><br></b></div></div><div>Two</div>',
    '<p style="margin:0 0 16px">One</p><p style="margin:0 0 16px">Two</p>',
    '<p style="margin:12pt 0">One</p><p style="margin:12pt 0">&nbsp;</p><p style="margin:12pt 0">Two</p>',
    'One<br>\n<br>\nTwo',
];
