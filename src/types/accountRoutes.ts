export type AccountRoutes = {
    Account: undefined;
    SignIn: { email: string } | undefined;
    SignUp: { email: string } | undefined;
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
    ChangePassword: undefined;
    DeleteAccount: undefined;
    DesktopSync: undefined;
    Conflicts: undefined;
    Conflict: { albumId: string };
    Duplicates: undefined;
    /** `albumId` is the album that came from this phone. */
    Duplicate: { albumId: string };
    RejectedAlbums: undefined;
};
