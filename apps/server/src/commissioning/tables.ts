export interface CommissioningTables {
  commissioningRecords: {
    id: string;
    meterId: string;
    /** Null once that account is deleted. */
    userId: string | null;
    createdAt: number;
    /** JSON: the record without its id, time and author. */
    content: string;
  };
}
