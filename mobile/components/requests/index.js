export { default as ListingRequestsSection } from './ListingRequestsSection';
export { default as RequestButton } from './RequestButton';
export { default as RequestMessage } from './RequestMessage';
export { default as RequestSheet } from './RequestSheet';
