/// <reference types="vite/client" />

export const apiUrl: string = import.meta.env.VITE_API_URL;
