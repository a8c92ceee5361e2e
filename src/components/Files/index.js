export {pathOfUri, uriOfPath} from './Paths';
export {nextTransferFolder, sweepTransfers} from './Transfers';
