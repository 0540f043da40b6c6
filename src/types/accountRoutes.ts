export type AccountRoutes = {
    Account: undefined;
    Conflict: { albumId: string };
};
