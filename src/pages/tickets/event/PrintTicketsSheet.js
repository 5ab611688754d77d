import { useMemo, useState } from 'react';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { shallowEqual, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import TaskProgress from '~/components/status/TaskProgress';
import ControlHint from '~/editor/controls/ControlHint';
import { createFileName } from '~/global/fileNames';
import { getPaperSizeId } from '~/global/locale';
import { useServices } from '~/global/ServicesContext';
import { exportArtwork } from '~/graphics/exportArtwork';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';
import { describePageCount } from '~/pages/shared/creationDetails';
import PrintOptions from '~/pages/shared/PrintOptions';
import { joinDetails } from '~/pages/shared/recordDescriptions';
import { creationCollection } from '~/store/reducers/collections';
import { createPrintShopArtwork } from '~/tools/photoTicket/createPrintShopArtwork';
import { encodeTicketPdf, layoutTickets } from '~/tools/photoTicket/encodeTicketPdf';

const PAPER_OPTIONS = [
    { id: 'a4', title: 'A4' },
    { id: 'letter', title: msg`US Letter` },
];
const SCOPE_OPTIONS = [
    { id: 'all', title: msg`All` },
    { id: 'unshared', title: msg`Not yet shared` },
];
const MESSAGES_BY_CODE = { 'file-missing': msg`The picture of a ticket is no longer on this phone.` };

/** Prints `tickets` or shares them as a PDF: several to a page, or one to a page for a print shop. */
export default function PrintTicketsSheet({ title, tickets, onDismiss }) {
    const { t } = useLingui();
    const { cacheStore, mediaStore, printer, sharing } = useServices();
    const { createSignal, abortTask } = useAbortableTask();
    const [paperId, setPaperId] = useState(getPaperSizeId);
    const [scopeId, setScopeId] = useState('all');
    const [isPrintShop, setIsPrintShop] = useState(false);
    const [fraction, setFraction] = useState(0);
    const unsharedTickets = tickets.filter(ticket => !ticket.stub.sharedAt);
    const chosenTickets = scopeId === 'all' ? tickets : unsharedTickets;
    const creations = useSelector(
        state => chosenTickets.flatMap(ticket => creationCollection.selectById(state, ticket.creationId) ?? []),
        shallowEqual,
    );

    const shopArtwork = useMemo(() => createPrintShopArtwork(creations, isPrintShop), [creations, isPrintShop]);

    async function exportPdf(sendFile) {
        const fileName = createFileName(t`${title} tickets`, '.pdf');
        const options = { paperId, readFile: mediaStore.readFile, onProgress: setFraction, signal: createSignal() };
        const bytes = isPrintShop
            ? (await exportArtwork(shopArtwork, options)).bytes
            : await encodeTicketPdf(creations, options);
        await cacheStore.saveFile(fileName, bytes);
        onDismiss();
        await sendFile(cacheStore.getFileUri(fileName));
    }

    const [startExport, isExporting] = useAsyncAction('exportTicketPdf', exportPdf, MESSAGES_BY_CODE);
    const sharePdf = fileUri => sharing.shareFile(fileUri, OUTPUT_FORMATS.pdf.mimeType);
    const ticketCount = creations.length;
    const pageCount = isPrintShop ? ticketCount : layoutTickets(creations, paperId).length;

    if (isExporting) {
        return (
            <BottomSheet isBusy title={t`Print tickets`} onDismiss={abortTask}>
                <TaskProgress label={t`Laying out the pages…`} fraction={fraction} onCancel={abortTask} />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet title={t`Print tickets`} onDismiss={onDismiss}>
            {!isPrintShop && (
                <SegmentedControl label={t`Paper`} options={PAPER_OPTIONS} selectedId={paperId} onSelect={setPaperId} />
            )}
            {unsharedTickets.length > 0 && unsharedTickets.length < tickets.length && (
                <SegmentedControl label={t`Tickets`} options={SCOPE_OPTIONS} selectedId={scopeId} onSelect={setScopeId} />
            )}
            <PrintOptions artwork={shopArtwork} onChange={changes => setIsPrintShop(changes.isPrintShop)} />
            <ControlHint
                text={joinDetails([
                    t`${plural(ticketCount, { one: '# ticket', other: '# tickets' })}`,
                    describePageCount(pageCount),
                    t`With cut marks`,
                ])}
            />
            <AppButton
                icon="printer-outline"
                label={t`Print`}
                isDisabled={pageCount === 0}
                onPress={() => startExport(printer.printFile)}
            />
            <AppButton
                mode="tonal"
                icon="export-variant"
                label={t`Share PDF`}
                isDisabled={pageCount === 0}
                onPress={() => startExport(sharePdf)}
            />
        </BottomSheet>
    );
}
