import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import ControlHint from '~/editor/controls/ControlHint';
import { createFileName } from '~/global/fileNames';
import { formatCount } from '~/global/formatCount';
import { useServices } from '~/global/ServicesContext';
import { exportArtwork } from '~/graphics/exportArtwork';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';
import PrintOptions from '~/pages/shared/PrintOptions';
import { joinDetails } from '~/pages/shared/recordDescriptions';
import { creationCollection } from '~/store/reducers/collections';
import { createPrintShopArtwork } from '~/tools/photoTicket/createPrintShopArtwork';
import { encodeTicketSheets, layOutTickets } from '~/tools/photoTicket/encodeTicketSheets';

const PAPER_OPTIONS = [
    { id: 'a4', title: 'A4' },
    { id: 'letter', title: 'US Letter' },
];
const SCOPE_OPTIONS = [
    { id: 'all', title: 'All' },
    { id: 'unshared', title: 'Not yet shared' },
];
const MESSAGES_BY_CODE = { 'file-missing': 'The picture of a ticket is no longer on this phone.' };

/** Prints `tickets` or shares them as a PDF: several to a page, or one to a page for a print shop. */
export default function PrintTicketsSheet({ title, tickets, onDismiss }) {
    const { cacheStore, mediaStore, printer, sharing } = useServices();
    const { createSignal, abortTask } = useAbortableTask();
    const [paperId, setPaperId] = useState('a4');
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

    async function exportSheets(sendFile) {
        const fileName = createFileName(`${title} tickets`, '.pdf');
        const options = { paperId, readFile: mediaStore.readFile, onProgress: setFraction, signal: createSignal() };
        const bytes = isPrintShop
            ? (await exportArtwork(shopArtwork, options)).bytes
            : await encodeTicketSheets(creations, options);
        await cacheStore.saveFile(fileName, bytes);
        onDismiss();
        await sendFile(cacheStore.getFileUri(fileName));
    }

    const [startExport, isExporting] = useAsyncAction('exportTicketSheets', exportSheets, MESSAGES_BY_CODE);
    const sharePdf = fileUri => sharing.shareFile(fileUri, OUTPUT_FORMATS.pdf.mimeType);
    const pageCount = isPrintShop ? creations.length : layOutTickets(creations, paperId).length;

    if (isExporting) {
        return (
            <ProgressSheet title="Print tickets" label="Laying out the pages…" fraction={fraction} onCancel={abortTask} />
        );
    }
    return (
        <BottomSheet title="Print tickets" onDismiss={onDismiss}>
            {!isPrintShop && (
                <SegmentedControl label="Paper" options={PAPER_OPTIONS} selectedId={paperId} onSelect={setPaperId} />
            )}
            {unsharedTickets.length > 0 && unsharedTickets.length < tickets.length && (
                <SegmentedControl label="Tickets" options={SCOPE_OPTIONS} selectedId={scopeId} onSelect={setScopeId} />
            )}
            <PrintOptions artwork={shopArtwork} onChange={changes => setIsPrintShop(changes.isPrintShop)} />
            <ControlHint
                text={joinDetails([
                    formatCount(creations.length, 'ticket'),
                    formatCount(pageCount, 'page'),
                    'With cut marks',
                ])}
            />
            <AppButton
                icon="printer-outline"
                label="Print"
                isDisabled={pageCount === 0}
                onPress={() => startExport(printer.printFile)}
            />
            <AppButton
                mode="tonal"
                icon="export-variant"
                label="Share PDF"
                isDisabled={pageCount === 0}
                onPress={() => startExport(sharePdf)}
            />
        </BottomSheet>
    );
}
