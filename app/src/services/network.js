import { create } from 'zustand';
import { watchConnection } from './connection';

export const useOnline = create(() => true);

watchConnection((online) => useOnline.setState(online, true));

export const isOnline = () => useOnline.getState();

export const onReconnect = (listener) => useOnline.subscribe((online) => online && listener());
