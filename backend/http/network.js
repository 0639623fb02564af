import ipaddr from 'ipaddr.js';

// All of an IPv4 address, and the /56 of IPv6 that a provider gives to one customer.
const NETWORK_BYTES = 7;

/** Names the network of a caller's address. Whatever isn't an address counts as one network. */
export const networkOf = (address = '') =>
    ipaddr.isValid(address)
        ? ipaddr.process(address).toByteArray().slice(0, NETWORK_BYTES).join('.')
        : 'unknown';
