const SIGNATURE_PARAMS = { signatureText: '小雨 with love' };
const CALENDAR_PARAMS = {
    coverTitle: '我们的一年',
    hasLunarDates: true,
    hasSolarTerms: true,
    yearlyDates: [
        { id: '0', title: '结婚纪念日', calendarSystem: 'solar', month: 1, day: 19, isLeapMonth: false },
        { id: '1', title: '外婆生日', calendarSystem: 'lunar', month: 8, day: 20, isLeapMonth: false },
    ],
};

/** Parameters by tool id that replace the English text of its sample. Some mix scripts, as people do. */
export default {
    bubbleStamp: SIGNATURE_PARAMS,
    customSignature: SIGNATURE_PARAMS,
    glassArchive: { title: '回家的路' },
    glassCalendar: CALENDAR_PARAMS,
    instantJournal: { caption: '和 Anna 在海边的第 3 天' },
    motionCard: { title: '一个悠长的周末' },
    photoBack: { notes: '假期的最后一天，我们错过了 18 路末班车，只好绕远路走回家。Anna 说：“幸好没赶上……”' },
    photoCalendar: CALENDAR_PARAMS,
    photoTicket: { title: 'Jazz 仲夏夜草地音乐会', seat: '6排12座', venue: '湖畔老船屋' },
    postcard: {
        caption: '青岛',
        message: '亲爱的爸爸妈妈：\n早饭前和 Anna 去游了泳，傍晚在栈桥尽头看日落——真希望你们也在！\n星期天就回家。',
        address: '示例市海滨区\n示例路 12 号 3 单元\n全家人 收',
    },
    stampStudio: { inscription: '夏日邮政', denomination: '1.20元', postmarkPlace: '山东青岛' },
    ticketReveal: { coverText: '生日快乐，刮开看看' },
};
