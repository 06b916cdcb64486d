-- A plan is made without knowing whose request it will serve. Left alone, PostgreSQL plans for an organisation of
-- average size, and has the largest one sort its whole history for a page. This makes it plan for the largest.
alter table vehicle alter org_id set (n_distinct = 1);
alter table transport alter org_id set (n_distinct = 1);
alter table inspection alter org_id set (n_distinct = 1);
alter table photo alter org_id set (n_distinct = 1);
alter table work_order alter org_id set (n_distinct = 1);
alter table quote alter org_id set (n_distinct = 1);
alter table invoice alter org_id set (n_distinct = 1);
alter table share alter owner_org_id set (n_distinct = 1);
alter table activity alter org_id set (n_distinct = 1);
alter table appointment alter org_id set (n_distinct = 1);

-- Likewise, a yard holds a fair share of its own organisation's records, however many yards there are in all.
alter table vehicle alter location_id set (n_distinct = 4);
alter table transport alter from_location_id set (n_distinct = 4), alter to_location_id set (n_distinct = 4);
alter table inspection alter location_id set (n_distinct = 4), alter inspector_id set (n_distinct = 10);
alter table work_order alter location_id set (n_distinct = 4), alter assignee_user_id set (n_distinct = 10);
alter table appointment alter location_id set (n_distinct = 4);

-- And most partners have few shares, even where one customer has thousands.
alter table share alter org_id set (n_distinct = 1000);
