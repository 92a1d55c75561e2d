import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'health',
  'routes',
  'trips',
  'gpx',
  'home',
  'events',
  'articles',
  'horses',
  'friends',
  'businesses',
  'ads',
  'live_rides',
  'proposals',
  'chat',
  'hazards',
  'account',
  'users',
  'auth',
  'authorities',
  'distress',
  'editor',
  'groups',
  'media',
  'moderation',
  'notifications',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ['health'],
      }),
      listRoutes: build.query<ListRoutesApiResponse, ListRoutesApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            region: queryArg.region,
            difficulty: queryArg.difficulty,
            type: queryArg['type'],
            minKm: queryArg.minKm,
            maxKm: queryArg.maxKm,
            authorId: queryArg.authorId,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['routes'],
      }),
      createRoute: build.mutation<CreateRouteApiResponse, CreateRouteApiArg>({
        query: (queryArg) => ({ url: `/routes`, method: 'POST', body: queryArg.routeCreate }),
        invalidatesTags: ['routes'],
      }),
      getRouteMap: build.query<GetRouteMapApiResponse, GetRouteMapApiArg>({
        query: (queryArg) => ({
          url: `/routes/map`,
          params: {
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
            q: queryArg.q,
            region: queryArg.region,
            difficulty: queryArg.difficulty,
            type: queryArg['type'],
            minKm: queryArg.minKm,
            maxKm: queryArg.maxKm,
            authorId: queryArg.authorId,
          },
        }),
        providesTags: ['routes'],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({ url: `/routes/${encodeURIComponent(String(queryArg.routeId))}` }),
        providesTags: ['routes'],
      }),
      updateRoute: build.mutation<UpdateRouteApiResponse, UpdateRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: 'PATCH',
          body: queryArg.routeUpdate,
        }),
        invalidatesTags: ['routes'],
      }),
      deleteRoute: build.mutation<DeleteRouteApiResponse, DeleteRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['routes'],
      }),
      previewGeometryRoute: build.mutation<
        PreviewGeometryRouteApiResponse,
        PreviewGeometryRouteApiArg
      >({
        query: (queryArg) => ({
          url: `/routes/preview`,
          method: 'POST',
          body: queryArg.routePreviewInput,
        }),
        invalidatesTags: ['routes'],
      }),
      listTrips: build.query<ListTripsApiResponse, ListTripsApiArg>({
        query: (queryArg) => ({
          url: `/trips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            horseId: queryArg.horseId,
          },
        }),
        providesTags: ['trips'],
      }),
      createTrip: build.mutation<CreateTripApiResponse, CreateTripApiArg>({
        query: (queryArg) => ({ url: `/trips`, method: 'POST', body: queryArg.tripCreate }),
        invalidatesTags: ['trips'],
      }),
      getTripTotals: build.query<GetTripTotalsApiResponse, GetTripTotalsApiArg>({
        query: () => ({ url: `/trips/totals` }),
        providesTags: ['trips'],
      }),
      getTrip: build.query<GetTripApiResponse, GetTripApiArg>({
        query: (queryArg) => ({ url: `/trips/${encodeURIComponent(String(queryArg.tripId))}` }),
        providesTags: ['trips'],
      }),
      updateTrip: build.mutation<UpdateTripApiResponse, UpdateTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
          method: 'PATCH',
          body: queryArg.tripUpdate,
        }),
        invalidatesTags: ['trips'],
      }),
      deleteTrip: build.mutation<DeleteTripApiResponse, DeleteTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['trips'],
      }),
      previewTripRoute: build.query<PreviewTripRouteApiResponse, PreviewTripRouteApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/route-preview`,
          params: {
            trimsEndpoints: queryArg.trimsEndpoints,
          },
        }),
        providesTags: ['trips'],
      }),
      parseGpxFile: build.mutation<ParseGpxFileApiResponse, ParseGpxFileApiArg>({
        query: (queryArg) => ({ url: `/gpx/parse`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['gpx'],
      }),
      exportRouteGpx: build.query<ExportRouteGpxApiResponse, ExportRouteGpxApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/gpx`,
        }),
        providesTags: ['gpx'],
      }),
      exportTripGpx: build.query<ExportTripGpxApiResponse, ExportTripGpxApiArg>({
        query: (queryArg) => ({ url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/gpx` }),
        providesTags: ['gpx'],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ['home', 'events', 'articles', 'horses'],
      }),
      searchDomains: build.query<SearchDomainsApiResponse, SearchDomainsApiArg>({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ['home', 'routes', 'friends', 'businesses', 'ads'],
      }),
      getCurrentLiveRide: build.query<GetCurrentLiveRideApiResponse, GetCurrentLiveRideApiArg>({
        query: () => ({ url: `/live-rides/current` }),
        providesTags: ['live_rides'],
      }),
      shareLiveRide: build.mutation<ShareLiveRideApiResponse, ShareLiveRideApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}/link`,
          method: 'PUT',
          body: queryArg.liveLinkInput,
        }),
        invalidatesTags: ['live_rides'],
      }),
      revokeLiveLink: build.mutation<RevokeLiveLinkApiResponse, RevokeLiveLinkApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}/link`,
          method: 'DELETE',
        }),
        invalidatesTags: ['live_rides'],
      }),
      setReturnTime: build.mutation<SetReturnTimeApiResponse, SetReturnTimeApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}/return-time`,
          method: 'PUT',
          body: queryArg.returnTimeInput,
        }),
        invalidatesTags: ['live_rides'],
      }),
      clearReturnTime: build.mutation<ClearReturnTimeApiResponse, ClearReturnTimeApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}/return-time`,
          method: 'DELETE',
        }),
        invalidatesTags: ['live_rides'],
      }),
      addLivePositions: build.mutation<AddLivePositionsApiResponse, AddLivePositionsApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}/positions`,
          method: 'POST',
          body: queryArg.liveTrackBatch,
        }),
        invalidatesTags: ['live_rides'],
      }),
      endLiveRide: build.mutation<EndLiveRideApiResponse, EndLiveRideApiArg>({
        query: (queryArg) => ({
          url: `/live-rides/${encodeURIComponent(String(queryArg.rideId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['live_rides'],
      }),
      listUpcomingProposals: build.query<
        ListUpcomingProposalsApiResponse,
        ListUpcomingProposalsApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/proposals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['proposals'],
      }),
      getProposal: build.query<GetProposalApiResponse, GetProposalApiArg>({
        query: (queryArg) => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}`,
        }),
        providesTags: ['proposals'],
      }),
      answerProposal: build.mutation<AnswerProposalApiResponse, AnswerProposalApiArg>({
        query: (queryArg) => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/answer`,
          method: 'PUT',
          body: queryArg.proposalAnswerInput,
        }),
        invalidatesTags: ['proposals'],
      }),
      cancelProposal: build.mutation<CancelProposalApiResponse, CancelProposalApiArg>({
        query: (queryArg) => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['proposals'],
      }),
      listRiders: build.query<ListRidersApiResponse, ListRidersApiArg>({
        query: (queryArg) => ({
          url: `/riders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            region: queryArg.region,
          },
        }),
        providesTags: ['friends'],
      }),
      getRider: build.query<GetRiderApiResponse, GetRiderApiArg>({
        query: (queryArg) => ({ url: `/riders/${encodeURIComponent(String(queryArg.riderId))}` }),
        providesTags: ['friends'],
      }),
      listRiderTrips: build.query<ListRiderTripsApiResponse, ListRiderTripsApiArg>({
        query: (queryArg) => ({
          url: `/riders/${encodeURIComponent(String(queryArg.riderId))}/trips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['friends'],
      }),
      listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
        query: (queryArg) => ({
          url: `/friends`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            region: queryArg.region,
          },
        }),
        providesTags: ['friends'],
      }),
      listFriendTrips: build.query<ListFriendTripsApiResponse, ListFriendTripsApiArg>({
        query: (queryArg) => ({
          url: `/friends/trips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['friends'],
      }),
      removeFriend: build.mutation<RemoveFriendApiResponse, RemoveFriendApiArg>({
        query: (queryArg) => ({
          url: `/friends/${encodeURIComponent(String(queryArg.riderId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['friends'],
      }),
      listFriendRequests: build.query<ListFriendRequestsApiResponse, ListFriendRequestsApiArg>({
        query: (queryArg) => ({
          url: `/friend-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            direction: queryArg.direction,
          },
        }),
        providesTags: ['friends'],
      }),
      sendFriendRequest: build.mutation<SendFriendRequestApiResponse, SendFriendRequestApiArg>({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.riderId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['friends'],
      }),
      cancelFriendRequest: build.mutation<
        CancelFriendRequestApiResponse,
        CancelFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.riderId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['friends'],
      }),
      acceptFriendRequest: build.mutation<
        AcceptFriendRequestApiResponse,
        AcceptFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.riderId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['friends'],
      }),
      declineFriendRequest: build.mutation<
        DeclineFriendRequestApiResponse,
        DeclineFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.riderId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['friends'],
      }),
      listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['friends'],
      }),
      blockRider: build.mutation<BlockRiderApiResponse, BlockRiderApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.riderId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['friends'],
      }),
      unblockRider: build.mutation<UnblockRiderApiResponse, UnblockRiderApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.riderId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['friends'],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['chat'],
      }),
      countUnreadMessages: build.query<CountUnreadMessagesApiResponse, CountUnreadMessagesApiArg>({
        query: () => ({ url: `/conversations/unread-count` }),
        providesTags: ['chat'],
      }),
      openDirectConversation: build.mutation<
        OpenDirectConversationApiResponse,
        OpenDirectConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/direct-conversations/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['chat'],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ['chat'],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read-marker`,
          method: 'PUT',
          body: queryArg.readMarkerInput,
        }),
        invalidatesTags: ['chat'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            after: queryArg.after,
            before: queryArg.before,
          },
        }),
        providesTags: ['chat'],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          method: 'POST',
          body: queryArg.messageCreate,
        }),
        invalidatesTags: ['chat'],
      }),
      deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['chat'],
      }),
      getStable: build.query<GetStableApiResponse, GetStableApiArg>({
        query: () => ({ url: `/stable` }),
        providesTags: ['horses', 'trips', 'businesses'],
      }),
      listDueCare: build.query<ListDueCareApiResponse, ListDueCareApiArg>({
        query: (queryArg) => ({
          url: `/stable/due`,
          params: {
            limit: queryArg.limit,
          },
        }),
        providesTags: ['horses'],
      }),
      getCareIntervals: build.query<GetCareIntervalsApiResponse, GetCareIntervalsApiArg>({
        query: () => ({ url: `/stable/care-intervals` }),
        providesTags: ['horses'],
      }),
      createHorse: build.mutation<CreateHorseApiResponse, CreateHorseApiArg>({
        query: (queryArg) => ({ url: `/horses`, method: 'POST', body: queryArg.horseCreate }),
        invalidatesTags: ['horses'],
      }),
      getHorse: build.query<GetHorseApiResponse, GetHorseApiArg>({
        query: (queryArg) => ({ url: `/horses/${encodeURIComponent(String(queryArg.horseId))}` }),
        providesTags: ['horses'],
      }),
      updateHorse: build.mutation<UpdateHorseApiResponse, UpdateHorseApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}`,
          method: 'PUT',
          body: queryArg.horseUpdate,
        }),
        invalidatesTags: ['horses'],
      }),
      deleteHorse: build.mutation<DeleteHorseApiResponse, DeleteHorseApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['horses'],
      }),
      listCareRecords: build.query<ListCareRecordsApiResponse, ListCareRecordsApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/care-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['horses'],
      }),
      createCareRecord: build.mutation<CreateCareRecordApiResponse, CreateCareRecordApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/care-records`,
          method: 'POST',
          body: queryArg.careRecordCreate,
        }),
        invalidatesTags: ['horses'],
      }),
      updateCareRecord: build.mutation<UpdateCareRecordApiResponse, UpdateCareRecordApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/care-records/${encodeURIComponent(String(queryArg.recordId))}`,
          method: 'PUT',
          body: queryArg.careRecordUpdate,
        }),
        invalidatesTags: ['horses'],
      }),
      deleteCareRecord: build.mutation<DeleteCareRecordApiResponse, DeleteCareRecordApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/care-records/${encodeURIComponent(String(queryArg.recordId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['horses'],
      }),
      linkProfessional: build.mutation<LinkProfessionalApiResponse, LinkProfessionalApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/professionals`,
          method: 'POST',
          body: queryArg.professionalCreate,
        }),
        invalidatesTags: ['horses'],
      }),
      updateProfessional: build.mutation<UpdateProfessionalApiResponse, UpdateProfessionalApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/professionals/${encodeURIComponent(String(queryArg.professionalId))}`,
          method: 'PUT',
          body: queryArg.professionalUpdate,
        }),
        invalidatesTags: ['horses'],
      }),
      unlinkProfessional: build.mutation<UnlinkProfessionalApiResponse, UnlinkProfessionalApiArg>({
        query: (queryArg) => ({
          url: `/horses/${encodeURIComponent(String(queryArg.horseId))}/professionals/${encodeURIComponent(String(queryArg.professionalId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['horses'],
      }),
      createHazardReport: build.mutation<CreateHazardReportApiResponse, CreateHazardReportApiArg>({
        query: (queryArg) => ({
          url: `/hazard-reports`,
          method: 'POST',
          body: queryArg.hazardReportCreate,
        }),
        invalidatesTags: ['hazards'],
      }),
      listMyHazardReports: build.query<ListMyHazardReportsApiResponse, ListMyHazardReportsApiArg>({
        query: (queryArg) => ({
          url: `/hazard-reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['hazards'],
      }),
      getHazardReport: build.query<GetHazardReportApiResponse, GetHazardReportApiArg>({
        query: (queryArg) => ({
          url: `/hazard-reports/${encodeURIComponent(String(queryArg.reportId))}`,
        }),
        providesTags: ['hazards'],
      }),
      setHazardAnswer: build.mutation<SetHazardAnswerApiResponse, SetHazardAnswerApiArg>({
        query: (queryArg) => ({
          url: `/hazard-reports/${encodeURIComponent(String(queryArg.reportId))}/answer`,
          method: 'PUT',
          body: queryArg.hazardAnswerUpdate,
        }),
        invalidatesTags: ['hazards'],
      }),
      getHazardMap: build.query<GetHazardMapApiResponse, GetHazardMapApiArg>({
        query: (queryArg) => ({
          url: `/hazards/map`,
          params: {
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
          },
        }),
        providesTags: ['hazards'],
      }),
      listNearbyHazards: build.query<ListNearbyHazardsApiResponse, ListNearbyHazardsApiArg>({
        query: (queryArg) => ({
          url: `/hazards/nearby`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['hazards'],
      }),
      listRouteHazards: build.query<ListRouteHazardsApiResponse, ListRouteHazardsApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/hazards`,
        }),
        providesTags: ['hazards'],
      }),
      exportMyData: build.query<ExportMyDataApiResponse, ExportMyDataApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: ['account'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['users'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.meUpdate }),
        invalidatesTags: ['users'],
      }),
      listAds: build.query<ListAdsApiResponse, ListAdsApiArg>({
        query: (queryArg) => ({
          url: `/ads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            board: queryArg.board,
            region: queryArg.region,
            category: queryArg.category,
            minPrice: queryArg.minPrice,
            maxPrice: queryArg.maxPrice,
          },
        }),
        providesTags: ['ads'],
      }),
      createAd: build.mutation<CreateAdApiResponse, CreateAdApiArg>({
        query: (queryArg) => ({ url: `/ads`, method: 'POST', body: queryArg.adCreate }),
        invalidatesTags: ['ads'],
      }),
      listMyAds: build.query<ListMyAdsApiResponse, ListMyAdsApiArg>({
        query: (queryArg) => ({
          url: `/me/ads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['ads'],
      }),
      listFavoriteAds: build.query<ListFavoriteAdsApiResponse, ListFavoriteAdsApiArg>({
        query: (queryArg) => ({
          url: `/me/favorite-ads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['ads'],
      }),
      getAd: build.query<GetAdApiResponse, GetAdApiArg>({
        query: (queryArg) => ({ url: `/ads/${encodeURIComponent(String(queryArg.adId))}` }),
        providesTags: ['ads'],
      }),
      updateAd: build.mutation<UpdateAdApiResponse, UpdateAdApiArg>({
        query: (queryArg) => ({
          url: `/ads/${encodeURIComponent(String(queryArg.adId))}`,
          method: 'PUT',
          body: queryArg.adUpdate,
        }),
        invalidatesTags: ['ads'],
      }),
      deleteAd: build.mutation<DeleteAdApiResponse, DeleteAdApiArg>({
        query: (queryArg) => ({
          url: `/ads/${encodeURIComponent(String(queryArg.adId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['ads'],
      }),
      setAdStatus: build.mutation<SetAdStatusApiResponse, SetAdStatusApiArg>({
        query: (queryArg) => ({
          url: `/ads/${encodeURIComponent(String(queryArg.adId))}/status`,
          method: 'PUT',
          body: queryArg.adStatusUpdate,
        }),
        invalidatesTags: ['ads'],
      }),
      setAdFavorite: build.mutation<SetAdFavoriteApiResponse, SetAdFavoriteApiArg>({
        query: (queryArg) => ({
          url: `/ads/${encodeURIComponent(String(queryArg.adId))}/favorite`,
          method: 'PUT',
          body: queryArg.adFavoriteUpdate,
        }),
        invalidatesTags: ['ads'],
      }),
      listArticles: build.query<ListArticlesApiResponse, ListArticlesApiArg>({
        query: (queryArg) => ({
          url: `/articles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: ['articles'],
      }),
      getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
        query: (queryArg) => ({
          url: `/articles/${encodeURIComponent(String(queryArg.articleId))}`,
        }),
        providesTags: ['articles'],
      }),
      listEditorArticles: build.query<ListEditorArticlesApiResponse, ListEditorArticlesApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['articles'],
      }),
      createArticle: build.mutation<CreateArticleApiResponse, CreateArticleApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles`,
          method: 'POST',
          body: queryArg.articleCreate,
        }),
        invalidatesTags: ['articles'],
      }),
      getArticleSource: build.query<GetArticleSourceApiResponse, GetArticleSourceApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles/${encodeURIComponent(String(queryArg.articleId))}`,
        }),
        providesTags: ['articles'],
      }),
      updateArticle: build.mutation<UpdateArticleApiResponse, UpdateArticleApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles/${encodeURIComponent(String(queryArg.articleId))}`,
          method: 'PUT',
          body: queryArg.articleUpdate,
        }),
        invalidatesTags: ['articles'],
      }),
      deleteArticle: build.mutation<DeleteArticleApiResponse, DeleteArticleApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles/${encodeURIComponent(String(queryArg.articleId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['articles'],
      }),
      previewArticle: build.mutation<PreviewArticleApiResponse, PreviewArticleApiArg>({
        query: (queryArg) => ({
          url: `/editor/articles/preview`,
          method: 'POST',
          body: queryArg.articleContent,
        }),
        invalidatesTags: ['articles'],
      }),
      getSignInMethods: build.query<GetSignInMethodsApiResponse, GetSignInMethodsApiArg>({
        query: () => ({ url: `/auth/methods` }),
        providesTags: ['auth'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/request-code`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshTokenPair: build.mutation<RefreshTokenPairApiResponse, RefreshTokenPairApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/sign-out`,
          method: 'POST',
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      lookUpAuthority: build.query<LookUpAuthorityApiResponse, LookUpAuthorityApiArg>({
        query: (queryArg) => ({
          url: `/authorities/lookup`,
          params: {
            category: queryArg.category,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['authorities'],
      }),
      listBusinesses: build.query<ListBusinessesApiResponse, ListBusinessesApiArg>({
        query: (queryArg) => ({
          url: `/businesses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            type: queryArg['type'],
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['businesses'],
      }),
      createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses`,
          method: 'POST',
          body: queryArg.businessCreate,
        }),
        invalidatesTags: ['businesses'],
      }),
      getBusinessMap: build.query<GetBusinessMapApiResponse, GetBusinessMapApiArg>({
        query: (queryArg) => ({
          url: `/businesses/map`,
          params: {
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
            q: queryArg.q,
            type: queryArg['type'],
          },
        }),
        providesTags: ['businesses'],
      }),
      listMyBusinesses: build.query<ListMyBusinessesApiResponse, ListMyBusinessesApiArg>({
        query: (queryArg) => ({
          url: `/me/businesses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['businesses'],
      }),
      getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
        }),
        providesTags: ['businesses'],
      }),
      updateBusiness: build.mutation<UpdateBusinessApiResponse, UpdateBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'PUT',
          body: queryArg.businessUpdate,
        }),
        invalidatesTags: ['businesses'],
      }),
      deleteBusiness: build.mutation<DeleteBusinessApiResponse, DeleteBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['businesses'],
      }),
      claimBusiness: build.mutation<ClaimBusinessApiResponse, ClaimBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/claim`,
          method: 'PUT',
          body: queryArg.businessClaimInput,
        }),
        invalidatesTags: ['businesses'],
      }),
      withdrawBusinessClaim: build.mutation<
        WithdrawBusinessClaimApiResponse,
        WithdrawBusinessClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/claim`,
          method: 'DELETE',
        }),
        invalidatesTags: ['businesses'],
      }),
      listEmergencyContacts: build.query<
        ListEmergencyContactsApiResponse,
        ListEmergencyContactsApiArg
      >({
        query: () => ({ url: `/emergency-contacts` }),
        providesTags: ['distress'],
      }),
      saveEmergencyContact: build.mutation<
        SaveEmergencyContactApiResponse,
        SaveEmergencyContactApiArg
      >({
        query: (queryArg) => ({
          url: `/emergency-contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'PUT',
          body: queryArg.emergencyContactInput,
        }),
        invalidatesTags: ['distress'],
      }),
      deleteEmergencyContact: build.mutation<
        DeleteEmergencyContactApiResponse,
        DeleteEmergencyContactApiArg
      >({
        query: (queryArg) => ({
          url: `/emergency-contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['distress'],
      }),
      listDistressEvents: build.query<ListDistressEventsApiResponse, ListDistressEventsApiArg>({
        query: (queryArg) => ({
          url: `/distress-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['distress'],
      }),
      saveDistressEvent: build.mutation<SaveDistressEventApiResponse, SaveDistressEventApiArg>({
        query: (queryArg) => ({
          url: `/distress-events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'PUT',
          body: queryArg.distressEventInput,
        }),
        invalidatesTags: ['distress'],
      }),
      getEditorCounts: build.query<GetEditorCountsApiResponse, GetEditorCountsApiArg>({
        query: () => ({ url: `/editor/counts` }),
        providesTags: ['editor'],
      }),
      listEditorReports: build.query<ListEditorReportsApiResponse, ListEditorReportsApiArg>({
        query: (queryArg) => ({
          url: `/editor/hazard-reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['editor'],
      }),
      assignReportAuthority: build.mutation<
        AssignReportAuthorityApiResponse,
        AssignReportAuthorityApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/hazard-reports/${encodeURIComponent(String(queryArg.reportId))}/authority`,
          method: 'PUT',
          body: queryArg.reportAuthorityUpdate,
        }),
        invalidatesTags: ['editor'],
      }),
      setReportStatus: build.mutation<SetReportStatusApiResponse, SetReportStatusApiArg>({
        query: (queryArg) => ({
          url: `/editor/hazard-reports/${encodeURIComponent(String(queryArg.reportId))}/status`,
          method: 'PUT',
          body: queryArg.reportStatusUpdate,
        }),
        invalidatesTags: ['editor'],
      }),
      listModerationCases: build.query<ListModerationCasesApiResponse, ListModerationCasesApiArg>({
        query: (queryArg) => ({
          url: `/editor/cases`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['editor'],
      }),
      getModerationCase: build.query<GetModerationCaseApiResponse, GetModerationCaseApiArg>({
        query: (queryArg) => ({
          url: `/editor/cases/${encodeURIComponent(String(queryArg.caseId))}`,
        }),
        providesTags: ['editor'],
      }),
      decideModerationCase: build.mutation<
        DecideModerationCaseApiResponse,
        DecideModerationCaseApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/cases/${encodeURIComponent(String(queryArg.caseId))}/visibility`,
          method: 'PUT',
          body: queryArg.visibilityDecision,
        }),
        invalidatesTags: ['editor'],
      }),
      listEditorAds: build.query<ListEditorAdsApiResponse, ListEditorAdsApiArg>({
        query: (queryArg) => ({
          url: `/editor/ads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            onlyHidden: queryArg.onlyHidden,
          },
        }),
        providesTags: ['editor'],
      }),
      getEditorAd: build.query<GetEditorAdApiResponse, GetEditorAdApiArg>({
        query: (queryArg) => ({ url: `/editor/ads/${encodeURIComponent(String(queryArg.adId))}` }),
        providesTags: ['editor'],
      }),
      setAdVisibility: build.mutation<SetAdVisibilityApiResponse, SetAdVisibilityApiArg>({
        query: (queryArg) => ({
          url: `/editor/ads/${encodeURIComponent(String(queryArg.adId))}/visibility`,
          method: 'PUT',
          body: queryArg.visibilityDecision,
        }),
        invalidatesTags: ['editor'],
      }),
      listPendingClaims: build.query<ListPendingClaimsApiResponse, ListPendingClaimsApiArg>({
        query: (queryArg) => ({
          url: `/editor/claims`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['editor'],
      }),
      approveBusinessClaim: build.mutation<
        ApproveBusinessClaimApiResponse,
        ApproveBusinessClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/claims/${encodeURIComponent(String(queryArg.claimId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['editor'],
      }),
      rejectBusinessClaim: build.mutation<
        RejectBusinessClaimApiResponse,
        RejectBusinessClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/claims/${encodeURIComponent(String(queryArg.claimId))}/reject`,
          method: 'POST',
        }),
        invalidatesTags: ['editor'],
      }),
      listAuthorityContacts: build.query<
        ListAuthorityContactsApiResponse,
        ListAuthorityContactsApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/authorities`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
          },
        }),
        providesTags: ['editor'],
      }),
      getAuthorityContact: build.query<GetAuthorityContactApiResponse, GetAuthorityContactApiArg>({
        query: (queryArg) => ({
          url: `/editor/authorities/${encodeURIComponent(String(queryArg.code))}`,
        }),
        providesTags: ['editor'],
      }),
      setAuthorityAddress: build.mutation<
        SetAuthorityAddressApiResponse,
        SetAuthorityAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/authorities/${encodeURIComponent(String(queryArg.code))}/address`,
          method: 'PUT',
          body: queryArg.authorityAddressUpdate,
        }),
        invalidatesTags: ['editor'],
      }),
      listEditorAccounts: build.query<ListEditorAccountsApiResponse, ListEditorAccountsApiArg>({
        query: (queryArg) => ({
          url: `/editor/accounts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            onlySuspended: queryArg.onlySuspended,
          },
        }),
        providesTags: ['editor'],
      }),
      getEditorAccount: build.query<GetEditorAccountApiResponse, GetEditorAccountApiArg>({
        query: (queryArg) => ({
          url: `/editor/accounts/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['editor'],
      }),
      setAccountSuspension: build.mutation<
        SetAccountSuspensionApiResponse,
        SetAccountSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/editor/accounts/${encodeURIComponent(String(queryArg.userId))}/suspension`,
          method: 'PUT',
          body: queryArg.suspensionUpdate,
        }),
        invalidatesTags: ['editor'],
      }),
      listEditorActions: build.query<ListEditorActionsApiResponse, ListEditorActionsApiArg>({
        query: (queryArg) => ({
          url: `/editor/actions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['editor'],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg['type'],
            region: queryArg.region,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            onlyInterested: queryArg.onlyInterested,
          },
        }),
        providesTags: ['events'],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({ url: `/events/${encodeURIComponent(String(queryArg.eventId))}` }),
        providesTags: ['events'],
      }),
      setEventInterest: build.mutation<SetEventInterestApiResponse, SetEventInterestApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/interest`,
          method: 'PUT',
          body: queryArg.eventInterestUpdate,
        }),
        invalidatesTags: ['events'],
      }),
      listEditorEvents: build.query<ListEditorEventsApiResponse, ListEditorEventsApiArg>({
        query: (queryArg) => ({
          url: `/editor/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['events'],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/editor/events`,
          method: 'POST',
          body: queryArg.eventCreate,
        }),
        invalidatesTags: ['events'],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/editor/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'PUT',
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: ['events'],
      }),
      deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
        query: (queryArg) => ({
          url: `/editor/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            q: queryArg.q,
            region: queryArg.region,
          },
        }),
        providesTags: ['groups'],
      }),
      createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
        query: (queryArg) => ({ url: `/groups`, method: 'POST', body: queryArg.groupCreate }),
        invalidatesTags: ['groups'],
      }),
      getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
        query: (queryArg) => ({ url: `/groups/${encodeURIComponent(String(queryArg.groupId))}` }),
        providesTags: ['groups'],
      }),
      updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'PATCH',
          body: queryArg.groupUpdate,
        }),
        invalidatesTags: ['groups'],
      }),
      deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups'],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join`,
          method: 'POST',
        }),
        invalidatesTags: ['groups'],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/leave`,
          method: 'POST',
        }),
        invalidatesTags: ['groups'],
      }),
      listGroupMembers: build.query<ListGroupMembersApiResponse, ListGroupMembersApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['groups'],
      }),
      approveJoinRequest: build.mutation<ApproveJoinRequestApiResponse, ApproveJoinRequestApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['groups'],
      }),
      rejectJoinRequest: build.mutation<RejectJoinRequestApiResponse, RejectJoinRequestApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}/reject`,
          method: 'POST',
        }),
        invalidatesTags: ['groups'],
      }),
      updateGroupMember: build.mutation<UpdateGroupMemberApiResponse, UpdateGroupMemberApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PATCH',
          body: queryArg.groupMemberUpdate,
        }),
        invalidatesTags: ['groups'],
      }),
      removeGroupMember: build.mutation<RemoveGroupMemberApiResponse, RemoveGroupMemberApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({ url: `/media`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['media'],
      }),
      flagContent: build.mutation<FlagContentApiResponse, FlagContentApiArg>({
        query: (queryArg) => ({
          url: `/content-flags`,
          method: 'POST',
          body: queryArg.contentFlagCreate,
        }),
        invalidatesTags: ['moderation'],
      }),
      getHiddenReason: build.query<GetHiddenReasonApiResponse, GetHiddenReasonApiArg>({
        query: (queryArg) => ({
          url: `/hidden-reasons/${encodeURIComponent(String(queryArg.targetType))}/${encodeURIComponent(String(queryArg.targetId))}`,
        }),
        providesTags: ['moderation'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.notificationsRead,
        }),
        invalidatesTags: ['notifications'],
      }),
      listParticipantCandidates: build.query<
        ListParticipantCandidatesApiResponse,
        ListParticipantCandidatesApiArg
      >({
        query: (queryArg) => ({
          url: `/participant-candidates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            region: queryArg.region,
          },
        }),
        providesTags: ['trips'],
      }),
      leaveTrip: build.mutation<LeaveTripApiResponse, LeaveTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/leave`,
          method: 'POST',
        }),
        invalidatesTags: ['trips'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type ListRoutesApiResponse = /** status 200 Successful Response */ PageRouteSummary;
export type ListRoutesApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  region?: Region | null;
  difficulty?: Difficulty | null;
  type?: RidingType | null;
  minKm?: number | null;
  maxKm?: number | null;
  authorId?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type CreateRouteApiResponse = /** status 201 Successful Response */ RouteDetail;
export type CreateRouteApiArg = {
  routeCreate: RouteCreate;
};
export type GetRouteMapApiResponse = /** status 200 Successful Response */ RouteMap;
export type GetRouteMapApiArg = {
  south: number;
  west: number;
  north: number;
  east: number;
  q?: string | null;
  region?: Region | null;
  difficulty?: Difficulty | null;
  type?: RidingType | null;
  minKm?: number | null;
  maxKm?: number | null;
  authorId?: string | null;
};
export type GetRouteApiResponse = /** status 200 Successful Response */ RouteDetail;
export type GetRouteApiArg = {
  routeId: string;
};
export type UpdateRouteApiResponse = /** status 200 Successful Response */ RouteDetail;
export type UpdateRouteApiArg = {
  routeId: string;
  routeUpdate: RouteUpdate;
};
export type DeleteRouteApiResponse = unknown;
export type DeleteRouteApiArg = {
  routeId: string;
};
export type PreviewGeometryRouteApiResponse = /** status 200 Successful Response */ RoutePreview;
export type PreviewGeometryRouteApiArg = {
  routePreviewInput: RoutePreviewInput;
};
export type ListTripsApiResponse = /** status 200 Successful Response */ PageTripSummary;
export type ListTripsApiArg = {
  cursor?: string | null;
  limit?: number;
  horseId?: string | null;
};
export type CreateTripApiResponse = /** status 201 Successful Response */ TripDetail;
export type CreateTripApiArg = {
  tripCreate: TripCreate;
};
export type GetTripTotalsApiResponse = /** status 200 Successful Response */ TripTotals;
export type GetTripTotalsApiArg = void;
export type GetTripApiResponse = /** status 200 Successful Response */ TripDetail;
export type GetTripApiArg = {
  tripId: string;
};
export type UpdateTripApiResponse = /** status 200 Successful Response */ TripDetail;
export type UpdateTripApiArg = {
  tripId: string;
  tripUpdate: TripUpdate;
};
export type DeleteTripApiResponse = unknown;
export type DeleteTripApiArg = {
  tripId: string;
};
export type PreviewTripRouteApiResponse = /** status 200 Successful Response */ RoutePreview;
export type PreviewTripRouteApiArg = {
  tripId: string;
  trimsEndpoints?: boolean;
};
export type ParseGpxFileApiResponse = /** status 200 Successful Response */ ParsedGpx;
export type ParseGpxFileApiArg = {
  body: {
    file: Blob;
  };
};
export type ExportRouteGpxApiResponse = unknown;
export type ExportRouteGpxApiArg = {
  routeId: string;
};
export type ExportTripGpxApiResponse = unknown;
export type ExportTripGpxApiArg = {
  tripId: string;
};
export type GetHomeApiResponse = /** status 200 Successful Response */ Home;
export type GetHomeApiArg = void;
export type SearchDomainsApiResponse = /** status 200 Successful Response */ SearchResults;
export type SearchDomainsApiArg = {
  q: string;
};
export type GetCurrentLiveRideApiResponse = /** status 200 Successful Response */ CurrentLiveRide;
export type GetCurrentLiveRideApiArg = void;
export type ShareLiveRideApiResponse = /** status 200 Successful Response */ LiveRideState;
export type ShareLiveRideApiArg = {
  rideId: string;
  liveLinkInput: LiveLinkInput;
};
export type RevokeLiveLinkApiResponse = unknown;
export type RevokeLiveLinkApiArg = {
  rideId: string;
};
export type SetReturnTimeApiResponse = /** status 200 Successful Response */ LiveRideState;
export type SetReturnTimeApiArg = {
  rideId: string;
  returnTimeInput: ReturnTimeInput;
};
export type ClearReturnTimeApiResponse = /** status 200 Successful Response */ LiveRideState;
export type ClearReturnTimeApiArg = {
  rideId: string;
};
export type AddLivePositionsApiResponse = /** status 200 Successful Response */ LiveTrackReceipt;
export type AddLivePositionsApiArg = {
  rideId: string;
  liveTrackBatch: LiveTrackBatch;
};
export type EndLiveRideApiResponse = unknown;
export type EndLiveRideApiArg = {
  rideId: string;
};
export type ListUpcomingProposalsApiResponse =
  /** status 200 Successful Response */ PageProposalSummary;
export type ListUpcomingProposalsApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
};
export type GetProposalApiResponse = /** status 200 Successful Response */ ProposalDetail;
export type GetProposalApiArg = {
  proposalId: string;
};
export type AnswerProposalApiResponse = unknown;
export type AnswerProposalApiArg = {
  proposalId: string;
  proposalAnswerInput: ProposalAnswerInput;
};
export type CancelProposalApiResponse = unknown;
export type CancelProposalApiArg = {
  proposalId: string;
};
export type ListRidersApiResponse = /** status 200 Successful Response */ PageRider;
export type ListRidersApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  region?: Region | null;
};
export type GetRiderApiResponse = /** status 200 Successful Response */ RiderProfile;
export type GetRiderApiArg = {
  riderId: string;
};
export type ListRiderTripsApiResponse = /** status 200 Successful Response */ PageTripSummary;
export type ListRiderTripsApiArg = {
  riderId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListFriendsApiResponse = /** status 200 Successful Response */ PageRider;
export type ListFriendsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  region?: Region | null;
};
export type ListFriendTripsApiResponse = /** status 200 Successful Response */ PageTripSummary;
export type ListFriendTripsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  riderId: string;
};
export type ListFriendRequestsApiResponse = /** status 200 Successful Response */ PageRider;
export type ListFriendRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  direction?: RequestDirection;
};
export type SendFriendRequestApiResponse = unknown;
export type SendFriendRequestApiArg = {
  riderId: string;
};
export type CancelFriendRequestApiResponse = unknown;
export type CancelFriendRequestApiArg = {
  riderId: string;
};
export type AcceptFriendRequestApiResponse = unknown;
export type AcceptFriendRequestApiArg = {
  riderId: string;
};
export type DeclineFriendRequestApiResponse = unknown;
export type DeclineFriendRequestApiArg = {
  riderId: string;
};
export type ListBlockedUsersApiResponse = /** status 200 Successful Response */ PageUserSummary;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockRiderApiResponse = unknown;
export type BlockRiderApiArg = {
  riderId: string;
};
export type UnblockRiderApiResponse = unknown;
export type UnblockRiderApiArg = {
  riderId: string;
};
export type ListConversationsApiResponse = /** status 200 Successful Response */ PageInboxItem;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Successful Response */ UnreadMessageCount;
export type CountUnreadMessagesApiArg = void;
export type OpenDirectConversationApiResponse =
  /** status 200 Successful Response */ ConversationDetail;
export type OpenDirectConversationApiArg = {
  userId: string;
};
export type GetConversationApiResponse = /** status 200 Successful Response */ ConversationDetail;
export type GetConversationApiArg = {
  conversationId: string;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  conversationId: string;
  readMarkerInput: ReadMarkerInput;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: string | null;
  limit?: number;
  after?: number | null;
  before?: number | null;
};
export type SendMessageApiResponse = /** status 201 Successful Response */ ChatMessage;
export type SendMessageApiArg = {
  conversationId: string;
  messageCreate: MessageCreate;
};
export type DeleteMessageApiResponse = /** status 200 Successful Response */ ChatMessage;
export type DeleteMessageApiArg = {
  messageId: string;
};
export type GetStableApiResponse = /** status 200 Successful Response */ Stable;
export type GetStableApiArg = void;
export type ListDueCareApiResponse = /** status 200 Successful Response */ DueCareList;
export type ListDueCareApiArg = {
  limit?: number;
};
export type GetCareIntervalsApiResponse = /** status 200 Successful Response */ CareIntervals;
export type GetCareIntervalsApiArg = void;
export type CreateHorseApiResponse = /** status 201 Successful Response */ HorseDetail;
export type CreateHorseApiArg = {
  horseCreate: HorseCreate;
};
export type GetHorseApiResponse = /** status 200 Successful Response */ HorseDetail;
export type GetHorseApiArg = {
  horseId: string;
};
export type UpdateHorseApiResponse = /** status 200 Successful Response */ HorseDetail;
export type UpdateHorseApiArg = {
  horseId: string;
  horseUpdate: HorseUpdate;
};
export type DeleteHorseApiResponse = unknown;
export type DeleteHorseApiArg = {
  horseId: string;
};
export type ListCareRecordsApiResponse = /** status 200 Successful Response */ PageCareRecordDetail;
export type ListCareRecordsApiArg = {
  horseId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCareRecordApiResponse = /** status 201 Successful Response */ CareRecordDetail;
export type CreateCareRecordApiArg = {
  horseId: string;
  careRecordCreate: CareRecordCreate;
};
export type UpdateCareRecordApiResponse = /** status 200 Successful Response */ CareRecordDetail;
export type UpdateCareRecordApiArg = {
  recordId: string;
  horseId: string;
  careRecordUpdate: CareRecordUpdate;
};
export type DeleteCareRecordApiResponse = unknown;
export type DeleteCareRecordApiArg = {
  recordId: string;
  horseId: string;
};
export type LinkProfessionalApiResponse = /** status 201 Successful Response */ ProfessionalDetail;
export type LinkProfessionalApiArg = {
  horseId: string;
  professionalCreate: ProfessionalCreate;
};
export type UpdateProfessionalApiResponse =
  /** status 200 Successful Response */ ProfessionalDetail;
export type UpdateProfessionalApiArg = {
  professionalId: string;
  horseId: string;
  professionalUpdate: ProfessionalUpdate;
};
export type UnlinkProfessionalApiResponse = unknown;
export type UnlinkProfessionalApiArg = {
  professionalId: string;
  horseId: string;
};
export type CreateHazardReportApiResponse =
  /** status 201 Successful Response */ HazardReportDetail;
export type CreateHazardReportApiArg = {
  hazardReportCreate: HazardReportCreate;
};
export type ListMyHazardReportsApiResponse =
  /** status 200 Successful Response */ PageHazardReportSummary;
export type ListMyHazardReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetHazardReportApiResponse = /** status 200 Successful Response */ HazardReportDetail;
export type GetHazardReportApiArg = {
  reportId: string;
};
export type SetHazardAnswerApiResponse = unknown;
export type SetHazardAnswerApiArg = {
  reportId: string;
  hazardAnswerUpdate: HazardAnswerUpdate;
};
export type GetHazardMapApiResponse = /** status 200 Successful Response */ HazardMap;
export type GetHazardMapApiArg = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type ListNearbyHazardsApiResponse = /** status 200 Successful Response */ NearbyHazards;
export type ListNearbyHazardsApiArg = {
  lat: number;
  lng: number;
};
export type ListRouteHazardsApiResponse = /** status 200 Successful Response */ RouteHazards;
export type ListRouteHazardsApiArg = {
  routeId: string;
};
export type ExportMyDataApiResponse = /** status 200 Successful Response */ unknown;
export type ExportMyDataApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type ListAdsApiResponse = /** status 200 Successful Response */ PageAdSummary;
export type ListAdsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  board?: AdBoard | null;
  region?: Region | null;
  category?: string | null;
  minPrice?: number | null;
  maxPrice?: number | null;
};
export type CreateAdApiResponse = /** status 201 Successful Response */ AdDetail;
export type CreateAdApiArg = {
  adCreate: AdCreate;
};
export type ListMyAdsApiResponse = /** status 200 Successful Response */ MyAdPage;
export type ListMyAdsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFavoriteAdsApiResponse = /** status 200 Successful Response */ PageAdSummary;
export type ListFavoriteAdsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetAdApiResponse = /** status 200 Successful Response */ AdDetail;
export type GetAdApiArg = {
  adId: string;
};
export type UpdateAdApiResponse = /** status 200 Successful Response */ AdDetail;
export type UpdateAdApiArg = {
  adId: string;
  adUpdate: AdUpdate;
};
export type DeleteAdApiResponse = unknown;
export type DeleteAdApiArg = {
  adId: string;
};
export type SetAdStatusApiResponse = /** status 200 Successful Response */ AdDetail;
export type SetAdStatusApiArg = {
  adId: string;
  adStatusUpdate: AdStatusUpdate;
};
export type SetAdFavoriteApiResponse = unknown;
export type SetAdFavoriteApiArg = {
  adId: string;
  adFavoriteUpdate: AdFavoriteUpdate;
};
export type ListArticlesApiResponse = /** status 200 Successful Response */ PageArticleSummary;
export type ListArticlesApiArg = {
  cursor?: string | null;
  limit?: number;
  category?: ArticleCategory | null;
};
export type GetArticleApiResponse = /** status 200 Successful Response */ ArticleDetail;
export type GetArticleApiArg = {
  articleId: string;
};
export type ListEditorArticlesApiResponse =
  /** status 200 Successful Response */ PageArticleSummary;
export type ListEditorArticlesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateArticleApiResponse = /** status 201 Successful Response */ ArticleSource;
export type CreateArticleApiArg = {
  articleCreate: ArticleCreate;
};
export type GetArticleSourceApiResponse = /** status 200 Successful Response */ ArticleSource;
export type GetArticleSourceApiArg = {
  articleId: string;
};
export type UpdateArticleApiResponse = /** status 200 Successful Response */ ArticleSource;
export type UpdateArticleApiArg = {
  articleId: string;
  articleUpdate: ArticleUpdate;
};
export type DeleteArticleApiResponse = unknown;
export type DeleteArticleApiArg = {
  articleId: string;
};
export type PreviewArticleApiResponse = /** status 200 Successful Response */ RenderedArticle;
export type PreviewArticleApiArg = {
  articleContent: ArticleContent;
};
export type GetSignInMethodsApiResponse = /** status 200 Successful Response */ SignInMethods;
export type GetSignInMethodsApiArg = void;
export type RequestCodeApiResponse = /** status 200 Successful Response */ SentCode;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Successful Response */ TokenPair;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RefreshTokenPairApiResponse = /** status 200 Successful Response */ TokenPair;
export type RefreshTokenPairApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshRequest: RefreshRequest;
};
export type LookUpAuthorityApiResponse = /** status 200 Successful Response */ Authority;
export type LookUpAuthorityApiArg = {
  category: HazardCategory;
  lat: number;
  lng: number;
};
export type ListBusinessesApiResponse = /** status 200 Successful Response */ PageBusinessSummary;
export type ListBusinessesApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  type?: BusinessType | null;
  lat?: number | null;
  lng?: number | null;
};
export type CreateBusinessApiResponse = /** status 201 Successful Response */ BusinessDetail;
export type CreateBusinessApiArg = {
  businessCreate: BusinessCreate;
};
export type GetBusinessMapApiResponse = /** status 200 Successful Response */ BusinessMap;
export type GetBusinessMapApiArg = {
  south: number;
  west: number;
  north: number;
  east: number;
  q?: string | null;
  type?: BusinessType | null;
};
export type ListMyBusinessesApiResponse = /** status 200 Successful Response */ PageBusinessDetail;
export type ListMyBusinessesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetBusinessApiResponse = /** status 200 Successful Response */ BusinessDetail;
export type GetBusinessApiArg = {
  businessId: string;
};
export type UpdateBusinessApiResponse = /** status 200 Successful Response */ BusinessDetail;
export type UpdateBusinessApiArg = {
  businessId: string;
  businessUpdate: BusinessUpdate;
};
export type DeleteBusinessApiResponse = unknown;
export type DeleteBusinessApiArg = {
  businessId: string;
};
export type ClaimBusinessApiResponse = /** status 200 Successful Response */ BusinessDetail;
export type ClaimBusinessApiArg = {
  businessId: string;
  businessClaimInput: BusinessClaimInput;
};
export type WithdrawBusinessClaimApiResponse = unknown;
export type WithdrawBusinessClaimApiArg = {
  businessId: string;
};
export type ListEmergencyContactsApiResponse =
  /** status 200 Successful Response */ PageEmergencyContactItem;
export type ListEmergencyContactsApiArg = void;
export type SaveEmergencyContactApiResponse =
  /** status 200 Successful Response */ EmergencyContactItem;
export type SaveEmergencyContactApiArg = {
  contactId: string;
  emergencyContactInput: EmergencyContactInput;
};
export type DeleteEmergencyContactApiResponse = unknown;
export type DeleteEmergencyContactApiArg = {
  contactId: string;
};
export type ListDistressEventsApiResponse =
  /** status 200 Successful Response */ PageDistressEventItem;
export type ListDistressEventsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SaveDistressEventApiResponse = /** status 200 Successful Response */ DistressEventItem;
export type SaveDistressEventApiArg = {
  eventId: string;
  distressEventInput: DistressEventInput;
};
export type GetEditorCountsApiResponse = /** status 200 Successful Response */ EditorCounts;
export type GetEditorCountsApiArg = void;
export type ListEditorReportsApiResponse =
  /** status 200 Successful Response */ PageHazardReportSummary;
export type ListEditorReportsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: HazardStatus;
};
export type AssignReportAuthorityApiResponse = unknown;
export type AssignReportAuthorityApiArg = {
  reportId: string;
  reportAuthorityUpdate: ReportAuthorityUpdate;
};
export type SetReportStatusApiResponse = unknown;
export type SetReportStatusApiArg = {
  reportId: string;
  reportStatusUpdate: ReportStatusUpdate;
};
export type ListModerationCasesApiResponse =
  /** status 200 Successful Response */ PageModerationCaseItem;
export type ListModerationCasesApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: CaseStatus;
};
export type GetModerationCaseApiResponse = /** status 200 Successful Response */ ModerationCaseItem;
export type GetModerationCaseApiArg = {
  caseId: string;
};
export type DecideModerationCaseApiResponse = unknown;
export type DecideModerationCaseApiArg = {
  caseId: string;
  visibilityDecision: VisibilityDecision;
};
export type ListEditorAdsApiResponse = /** status 200 Successful Response */ PageEditorAd;
export type ListEditorAdsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  onlyHidden?: boolean;
};
export type GetEditorAdApiResponse = /** status 200 Successful Response */ EditorAd;
export type GetEditorAdApiArg = {
  adId: string;
};
export type SetAdVisibilityApiResponse = unknown;
export type SetAdVisibilityApiArg = {
  adId: string;
  visibilityDecision: VisibilityDecision;
};
export type ListPendingClaimsApiResponse = /** status 200 Successful Response */ PagePendingClaim;
export type ListPendingClaimsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveBusinessClaimApiResponse = unknown;
export type ApproveBusinessClaimApiArg = {
  claimId: string;
};
export type RejectBusinessClaimApiResponse = unknown;
export type RejectBusinessClaimApiArg = {
  claimId: string;
};
export type ListAuthorityContactsApiResponse =
  /** status 200 Successful Response */ PageAuthorityContact;
export type ListAuthorityContactsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
};
export type GetAuthorityContactApiResponse = /** status 200 Successful Response */ AuthorityContact;
export type GetAuthorityContactApiArg = {
  code: string;
};
export type SetAuthorityAddressApiResponse = unknown;
export type SetAuthorityAddressApiArg = {
  code: string;
  authorityAddressUpdate: AuthorityAddressUpdate;
};
export type ListEditorAccountsApiResponse = /** status 200 Successful Response */ PageEditorAccount;
export type ListEditorAccountsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  onlySuspended?: boolean;
};
export type GetEditorAccountApiResponse = /** status 200 Successful Response */ EditorAccount;
export type GetEditorAccountApiArg = {
  userId: string;
};
export type SetAccountSuspensionApiResponse = unknown;
export type SetAccountSuspensionApiArg = {
  userId: string;
  suspensionUpdate: SuspensionUpdate;
};
export type ListEditorActionsApiResponse =
  /** status 200 Successful Response */ PageEditorActionItem;
export type ListEditorActionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListEventsApiResponse = /** status 200 Successful Response */ PageEventSummary;
export type ListEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  type?: EventType | null;
  region?: Region | null;
  fromDate?: string | null;
  toDate?: string | null;
  onlyInterested?: boolean;
};
export type GetEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type GetEventApiArg = {
  eventId: string;
};
export type SetEventInterestApiResponse = unknown;
export type SetEventInterestApiArg = {
  eventId: string;
  eventInterestUpdate: EventInterestUpdate;
};
export type ListEditorEventsApiResponse = /** status 200 Successful Response */ PageEventSummary;
export type ListEditorEventsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateEventApiResponse = /** status 201 Successful Response */ EventDetail;
export type CreateEventApiArg = {
  eventCreate: EventCreate;
};
export type UpdateEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdate: EventUpdate;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  eventId: string;
};
export type ListGroupsApiResponse = /** status 200 Successful Response */ PageGroupSummary;
export type ListGroupsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** `mine` includes the groups with a pending request. */
  scope?: GroupScope;
  q?: string | null;
  region?: Region | null;
};
export type CreateGroupApiResponse = /** status 201 Successful Response */ GroupDetail;
export type CreateGroupApiArg = {
  groupCreate: GroupCreate;
};
export type GetGroupApiResponse = /** status 200 Successful Response */ GroupDetail;
export type GetGroupApiArg = {
  groupId: string;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ GroupDetail;
export type UpdateGroupApiArg = {
  groupId: string;
  groupUpdate: GroupUpdate;
};
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  groupId: string;
};
export type JoinGroupApiResponse = /** status 200 Successful Response */ GroupDetail;
export type JoinGroupApiArg = {
  groupId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
};
export type ListGroupMembersApiResponse = /** status 200 Successful Response */ PageGroupMemberItem;
export type ListGroupMembersApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
  status?: MemberStatus;
};
export type ApproveJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiArg = {
  groupId: string;
  userId: string;
};
export type RejectJoinRequestApiResponse = unknown;
export type RejectJoinRequestApiArg = {
  groupId: string;
  userId: string;
};
export type UpdateGroupMemberApiResponse = unknown;
export type UpdateGroupMemberApiArg = {
  groupId: string;
  userId: string;
  groupMemberUpdate: GroupMemberUpdate;
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  groupId: string;
  userId: string;
};
export type UploadMediaApiResponse = /** status 201 Successful Response */ UploadedMedia;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type FlagContentApiResponse = unknown;
export type FlagContentApiArg = {
  contentFlagCreate: ContentFlagCreate;
};
export type GetHiddenReasonApiResponse = /** status 200 Successful Response */ HiddenReason;
export type GetHiddenReasonApiArg = {
  targetType: FlagTargetType;
  targetId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationItem;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 Successful Response */ UnreadNotificationCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationsRead: NotificationsRead;
};
export type ListParticipantCandidatesApiResponse = /** status 200 Successful Response */ PageRider;
export type ListParticipantCandidatesApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string | null;
  region?: Region | null;
};
export type LeaveTripApiResponse = unknown;
export type LeaveTripApiArg = {
  tripId: string;
};
export type Health = {
  status?: 'ok';
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type Region = 'north' | 'center' | 'jerusalem' | 'south' | 'arava';
export type Difficulty = 'easy' | 'medium' | 'hard';
export type RidingType = 'trail' | 'endurance' | 'family' | 'night';
export type Visibility = 'private' | 'friends' | 'public';
export type RouteFact = 'water' | 'trailer_parking' | 'gates' | 'shade';
export type LineString = {
  type: 'LineString';
  coordinates: number[][];
};
export type RouteSummary = {
  id: string;
  authorId: string | null;
  title: string;
  titleEn: string | null;
  region: Region;
  difficulty: Difficulty;
  ridingType: RidingType;
  visibility: Visibility;
  distanceKm: number;
  elevationM: number | null;
  estimatedDurationS: number;
  facts: RouteFact[];
  geometry: LineString;
  segmentStartIndexes: number[];
  hiddenAt: string | null;
  createdAt: string;
  coverUrl: string | null;
  distanceToStartKm: number | null;
};
export type PageRouteSummary = {
  items: RouteSummary[];
  nextCursor: string | null;
};
export type UserSummary = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type RouteSource = {
  url: string;
  credit: string;
};
export type RouteDetail = {
  id: string;
  authorId: string | null;
  title: string;
  titleEn: string | null;
  region: Region;
  difficulty: Difficulty;
  ridingType: RidingType;
  visibility: Visibility;
  distanceKm: number;
  elevationM: number | null;
  estimatedDurationS: number;
  facts: RouteFact[];
  geometry: LineString;
  segmentStartIndexes: number[];
  hiddenAt: string | null;
  createdAt: string;
  author: UserSummary | null;
  description: string;
  photoUrls: string[];
  /** Altitudes in metres at equal distances along the line; may be empty. */
  elevationProfile: number[];
  source: RouteSource | null;
  isHorseAccessUnverified: boolean;
};
export type LineStringInput = {
  type: 'LineString';
  coordinates: number[][];
};
export type RouteCreate = {
  id: string;
  tripId?: string | null;
  geometry?: LineStringInput | null;
  segmentStartIndexes?: number[];
  trimsEndpoints?: boolean;
  title: string;
  description?: string;
  region: Region;
  difficulty: Difficulty;
  ridingType: RidingType;
  visibility: Visibility;
  facts?: RouteFact[];
  photoUrls?: string[];
};
export type MapBounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type MapCluster = {
  lat: number;
  lng: number;
  count: number;
  itemId: string | null;
  bounds: MapBounds;
};
export type RouteMap = {
  totalCount: number;
  clusters: MapCluster[];
  routes: RouteSummary[];
};
export type RouteUpdate = {
  title?: string | null;
  description?: string | null;
  region?: Region | null;
  difficulty?: Difficulty | null;
  ridingType?: RidingType | null;
  visibility?: Visibility | null;
  facts?: RouteFact[] | null;
  photoUrls?: string[] | null;
};
export type RoutePreview = {
  geometry: LineString | null;
  segmentStartIndexes: number[];
  distanceKm: number;
  elevationM: number | null;
  /** Altitudes in metres at equal distances along the line; may be empty. */
  elevationProfile: number[];
};
export type RoutePreviewInput = {
  trimsEndpoints?: boolean;
  geometry: LineStringInput;
  segmentStartIndexes?: number[];
};
export type TripSummary = {
  id: string;
  userId: string;
  user: UserSummary;
  routeId: string | null;
  /** Null for other viewers. */
  horseId: string | null;
  title: string;
  startedAt: string;
  endedAt: string;
  durationS: number;
  distanceKm: number;
  elevationM: number | null;
  visibility: Visibility;
  region: Region;
  /** Trimmed for other viewers, and null if the whole ride is near an endpoint. */
  geometry: LineString | null;
  segmentStartIndexes: number[];
  hiddenAt: string | null;
  coverUrl: string | null;
};
export type PageTripSummary = {
  items: TripSummary[];
  nextCursor: string | null;
};
export type TripDetail = {
  id: string;
  userId: string;
  user: UserSummary;
  routeId: string | null;
  /** Null for other viewers. */
  horseId: string | null;
  title: string;
  startedAt: string;
  endedAt: string;
  durationS: number;
  distanceKm: number;
  elevationM: number | null;
  visibility: Visibility;
  region: Region;
  /** Trimmed for other viewers, and null if the whole ride is near an endpoint. */
  geometry: LineString | null;
  segmentStartIndexes: number[];
  hiddenAt: string | null;
  photoUrls: string[];
  /** Empty unless the viewer took part. */
  participants: string[];
  /** Altitudes in metres at equal distances along the line; may be empty. */
  elevationProfile: number[];
  /** Null for other viewers. */
  publishedRouteId: string | null;
};
export type TripCreate = {
  geometry: LineStringInput;
  segmentStartIndexes?: number[];
  id: string;
  title: string;
  startedAt: string;
  endedAt: string;
  /** Excludes pauses. */
  durationS: number;
  visibility?: Visibility;
  photoUrls?: string[];
  routeId?: string | null;
  horseId?: string | null;
  participants?: string[];
};
export type TripTotals = {
  tripCount: number;
  distanceKm: number;
  durationS: number;
  elevationM: number;
};
export type TripUpdate = {
  title?: string | null;
  visibility?: Visibility | null;
  photoUrls?: string[] | null;
  participants?: string[] | null;
  horseId?: string | null;
};
export type ParsedGpx = {
  name: string | null;
  distanceKm: number;
  elevationM: number | null;
  startedAt: string | null;
  endedAt: string | null;
  region: Region;
  geometry: LineString;
  segmentStartIndexes: number[];
  /** Altitudes in metres at equal distances along the line; may be empty. */
  elevationProfile: number[];
};
export type EventType = 'competition' | 'show' | 'funday' | 'workshop';
export type EventSummary = {
  id: string;
  title: string;
  type: EventType;
  startsAt: string;
  endsAt: string;
  region: Region;
  venue: string;
  imageUrl: string | null;
  publishedAt: string | null;
  isInterested: boolean;
};
export type ArticleCategory = 'riding' | 'grooming' | 'competition' | 'news' | 'interview';
export type ArticleSummary = {
  id: string;
  title: string;
  category: ArticleCategory;
  coverUrl: string | null;
  videoId: string | null;
  readingMinutes: number;
  isLead: boolean;
  publishedAt: string | null;
};
export type CareType = 'shoeing' | 'deworming' | 'vaccination' | 'vet' | 'dental' | 'other';
export type Vaccine = 'influenza' | 'tetanus' | 'rabies' | 'west_nile' | 'herpes' | 'other';
export type DueCareItem = {
  id: string;
  horseId: string;
  horseName: string;
  horsePhotoUrl: string | null;
  type: CareType;
  vaccine: Vaccine | null;
  nextDue: string;
};
export type Home = {
  events: EventSummary[];
  articles: ArticleSummary[];
  dueCare: DueCareItem[];
};
export type RiderLevel = 'beginner' | 'intermediate' | 'advanced' | 'pro';
export type FriendshipState = 'none' | 'outgoing' | 'incoming' | 'friends';
export type Rider = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  region: Region;
  level: RiderLevel;
  friendshipState: FriendshipState;
};
export type PageRider = {
  items: Rider[];
  nextCursor: string | null;
};
export type BusinessType =
  'farrier' | 'vet' | 'trainer' | 'boarding' | 'shop' | 'transport' | 'other';
export type BusinessSummary = {
  id: string;
  name: string;
  type: BusinessType;
  phone: string;
  lat: number;
  lng: number;
  serviceArea: string;
  verified: boolean;
  hiddenAt: string | null;
  distanceKm: number | null;
};
export type PageBusinessSummary = {
  items: BusinessSummary[];
  nextCursor: string | null;
};
export type AdBoard = 'horses' | 'equipment';
export type HorseSex = 'mare' | 'gelding' | 'stallion';
export type AdStatus = 'active' | 'sold' | 'removed' | 'expired';
export type AdSummary = {
  id: string;
  userId: string;
  board: AdBoard;
  category: string;
  title: string;
  priceIls: number;
  region: Region;
  ageYears: number | null;
  sex: HorseSex | null;
  status: AdStatus;
  hiddenAt: string | null;
  createdAt: string;
  expiresAt: string;
  coverUrl: string | null;
};
export type PageAdSummary = {
  items: AdSummary[];
  nextCursor: string | null;
};
export type SearchResults = {
  routes: PageRouteSummary;
  riders: PageRider;
  businesses: PageBusinessSummary;
  ads: PageAdSummary;
};
export type LiveRideState = {
  id: string;
  shareUrl: string | null;
  returnAt: string | null;
  alertUrl: string | null;
  reachableContactCount: number;
  expiresAt: string;
};
export type CurrentLiveRide = {
  ride: LiveRideState | null;
};
export type LiveRideLanguage = 'he' | 'en';
export type LiveLinkInput = {
  language: LiveRideLanguage;
};
export type ReturnTimeInput = {
  language: LiveRideLanguage;
  returnAt: string;
};
export type LiveTrackReceipt = {
  ride: LiveRideState;
  nextIndex: number;
};
export type LiveTrackPoint = {
  lat: number;
  lng: number;
  isSegmentStart?: boolean;
};
export type LivePosition = {
  lat: number;
  lng: number;
  accuracyM: number;
  locatedAt: string;
};
export type LiveTrackBatch = {
  recordingId: string;
  startIndex: number;
  points: LiveTrackPoint[];
  lastPosition: LivePosition;
};
export type ProposalStatus = 'open' | 'cancelled' | 'ended';
export type ProposalSummary = {
  id: string;
  groupId: string;
  conversationId: string;
  organizer: UserSummary | null;
  startsAt: string;
  meetingPoint: string;
  note: string;
  status: ProposalStatus;
  route: RouteSummary | null;
  isRouteHidden: boolean;
  goingCount: number;
  isGoing: boolean | null;
};
export type PageProposalSummary = {
  items: ProposalSummary[];
  nextCursor: string | null;
};
export type ProposalDetail = {
  id: string;
  groupId: string;
  conversationId: string;
  organizer: UserSummary | null;
  startsAt: string;
  meetingPoint: string;
  note: string;
  status: ProposalStatus;
  route: RouteSummary | null;
  isRouteHidden: boolean;
  goingCount: number;
  isGoing: boolean | null;
  groupName: string;
  canCancel: boolean;
  riders: UserSummary[];
};
export type ProposalAnswerInput = {
  isGoing: boolean;
};
export type UserRole = 'rider' | 'owner' | 'trainer' | 'provider' | 'enthusiast';
export type RiderProfile = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  region: Region;
  level: RiderLevel;
  friendshipState: FriendshipState;
  roles: UserRole[];
  createdAt: string;
  tripCount: number;
  distanceKm: number;
  routeCount: number;
};
export type RequestDirection = 'incoming' | 'outgoing';
export type PageUserSummary = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ConversationGroup = {
  id: string;
  name: string;
  region: Region;
  photoUrl: string | null;
};
export type ChatMessage = {
  id: string;
  conversationId: string;
  sequence: number;
  senderId: string | null;
  sender: UserSummary | null;
  text: string;
  mediaUrl: string | null;
  proposalId: string | null;
  adId: string | null;
  sentAt: string;
  deletedAt: string | null;
  hiddenAt: string | null;
};
export type InboxItem = {
  id: string;
  group: ConversationGroup | null;
  peer: UserSummary | null;
  lastMessage: ChatMessage | null;
  unreadCount: number;
};
export type PageInboxItem = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type UnreadMessageCount = {
  count: number;
};
export type ConversationDetail = {
  id: string;
  group: ConversationGroup | null;
  peer: UserSummary | null;
};
export type ReadMarkerInput = {
  sequence: number;
};
export type MessagePage = {
  items: ChatMessage[];
  nextCursor: string | null;
  lastSequence: number;
};
export type RideProposalInput = {
  startsAt: string;
  meetingPoint: string;
  routeId?: string | null;
};
export type MessageCreate = {
  id: string;
  text?: string;
  mediaUrl?: string | null;
  adId?: string | null;
  rideProposal?: RideProposalInput | null;
};
export type HorseDetail = {
  id: string;
  name: string;
  sex: HorseSex;
  breed: string | null;
  birthYear: number | null;
  color: string | null;
  photoUrl: string | null;
  rideCount: number;
  distanceKm: number;
};
export type CareRecordDetail = {
  id: string;
  horseId: string;
  type: CareType;
  vaccine: Vaccine | null;
  date: string;
  nextDue: string | null;
  notes: string;
  performedBy: string | null;
  businessId: string | null;
};
export type ProfessionalDetail = {
  id: string;
  horseId: string;
  businessId: string | null;
  role: BusinessType;
  name: string;
  phone: string;
};
export type HorseRide = {
  id: string;
  horseId: string;
  title: string;
  startedAt: string;
  distanceKm: number;
};
export type Stable = {
  horses: HorseDetail[];
  careRecords: CareRecordDetail[];
  professionals: ProfessionalDetail[];
  recentRides: HorseRide[];
};
export type DueCareList = {
  items: DueCareItem[];
};
export type CareInterval = {
  weeks: number;
  months: number;
};
export type CareIntervals = {
  shoeing?: CareInterval;
  deworming?: CareInterval;
  vaccination?: CareInterval;
};
export type HorseCreate = {
  name: string;
  sex: HorseSex;
  breed?: string | null;
  birthYear?: number | null;
  color?: string | null;
  photoUrl?: string | null;
  id: string;
};
export type HorseUpdate = {
  name: string;
  sex: HorseSex;
  breed?: string | null;
  birthYear?: number | null;
  color?: string | null;
  photoUrl?: string | null;
};
export type PageCareRecordDetail = {
  items: CareRecordDetail[];
  nextCursor: string | null;
};
export type CareRecordCreate = {
  type: CareType;
  /** Ignored unless `type` is vaccination; then `other` by default. */
  vaccine?: Vaccine | null;
  date: string;
  /** Omitted: the default interval of `type`. Null: nothing is due. */
  nextDue?: string | null;
  notes?: string;
  performedBy?: string | null;
  businessId?: string | null;
  id: string;
};
export type CareRecordUpdate = {
  type: CareType;
  /** Ignored unless `type` is vaccination; then `other` by default. */
  vaccine?: Vaccine | null;
  date: string;
  /** Omitted: the default interval of `type`. Null: nothing is due. */
  nextDue?: string | null;
  notes?: string;
  performedBy?: string | null;
  businessId?: string | null;
};
export type ProfessionalCreate = {
  id: string;
  role: BusinessType;
  businessId?: string | null;
  name?: string | null;
  phone?: string | null;
};
export type ProfessionalUpdate = {
  role: BusinessType;
  name: string;
  phone: string;
};
export type HazardCategory = 'fence' | 'blocked' | 'waste' | 'danger' | 'other';
export type HazardStatus = 'submitted' | 'forwarded' | 'resolved' | 'rejected';
export type AuthorityKind = 'municipality' | 'parks' | 'editors';
export type Authority = {
  kind: AuthorityKind;
  code: string | null;
  nameHe: string;
  nameEn: string;
  hasAddress: boolean;
};
export type HazardActor = 'reporter' | 'riders' | 'editor' | 'system';
export type HazardStatusChange = {
  status: HazardStatus;
  changedAt: string;
  actor: HazardActor;
  note: string;
  authorityNameHe: string;
  authorityNameEn: string;
};
export type HazardAnswerKind = 'still_there' | 'cleared';
export type HazardReportDetail = {
  id: string;
  category: HazardCategory;
  lat: number;
  lng: number;
  description: string;
  mediaUrls: string[];
  observedAt: string;
  confirmedAt: string | null;
  status: HazardStatus;
  authority: Authority;
  hiddenAt: string | null;
  createdAt: string;
  isMine: boolean;
  history: HazardStatusChange[];
  isDeliveryDelayed: boolean;
  confirmationCount: number;
  clearedCount: number;
  myAnswer: HazardAnswerKind | null;
};
export type HazardReportCreate = {
  lat: number;
  lng: number;
  id: string;
  category: HazardCategory;
  description?: string;
  mediaUrls?: string[];
  observedAt?: string | null;
};
export type HazardReportSummary = {
  id: string;
  category: HazardCategory;
  lat: number;
  lng: number;
  description: string;
  mediaUrls: string[];
  observedAt: string;
  confirmedAt: string | null;
  status: HazardStatus;
  authority: Authority;
  hiddenAt: string | null;
  createdAt: string;
};
export type PageHazardReportSummary = {
  items: HazardReportSummary[];
  nextCursor: string | null;
};
export type HazardAnswerUpdate = {
  answer: HazardAnswerKind;
  answeredAt?: string | null;
};
export type HazardMarker = {
  id: string;
  category: HazardCategory;
  lat: number;
  lng: number;
};
export type HazardMap = {
  items: HazardMarker[];
  isTruncated: boolean;
};
export type NearbyHazard = {
  id: string;
  category: HazardCategory;
  lat: number;
  lng: number;
  description: string;
  mediaUrls: string[];
  observedAt: string;
  confirmedAt: string | null;
  distanceM: number;
};
export type NearbyHazards = {
  items: NearbyHazard[];
};
export type RouteHazard = {
  id: string;
  category: HazardCategory;
  lat: number;
  lng: number;
  description: string;
  mediaUrls: string[];
  observedAt: string;
  confirmedAt: string | null;
  distanceAlongKm: number;
  distanceFromRouteM: number;
};
export type RouteHazards = {
  items: RouteHazard[];
};
export type Me = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  phone: string | null;
  email: string | null;
  region: Region | null;
  level: RiderLevel | null;
  roles: UserRole[];
  isEditor: boolean;
  termsAcceptedAt: string | null;
  hiddenAt: string | null;
  createdAt: string;
};
export type MeUpdate = {
  displayName?: string | null;
  region?: Region | null;
  level?: RiderLevel | null;
  roles?: UserRole[] | null;
  avatarUrl?: string | null;
  acceptsTerms?: boolean;
};
export type AdDetail = {
  id: string;
  userId: string;
  board: AdBoard;
  category: string;
  title: string;
  priceIls: number;
  region: Region;
  ageYears: number | null;
  sex: HorseSex | null;
  status: AdStatus;
  hiddenAt: string | null;
  createdAt: string;
  expiresAt: string;
  seller: UserSummary;
  description: string;
  photoUrls: string[];
  breed: string | null;
  heightCm: number | null;
  riderLevel: RiderLevel | null;
  isFavorite: boolean;
};
export type AdCreate = {
  ageYears?: number | null;
  sex?: HorseSex | null;
  breed?: string | null;
  heightCm?: number | null;
  riderLevel?: RiderLevel | null;
  board: AdBoard;
  category: string;
  title: string;
  description?: string;
  priceIls: number;
  region: Region;
  photoUrls?: string[];
  id: string;
};
export type MyAdPage = {
  items: AdSummary[];
  nextCursor: string | null;
  activeCount: number;
};
export type AdUpdate = {
  ageYears?: number | null;
  sex?: HorseSex | null;
  breed?: string | null;
  heightCm?: number | null;
  riderLevel?: RiderLevel | null;
  board: AdBoard;
  category: string;
  title: string;
  description?: string;
  priceIls: number;
  region: Region;
  photoUrls?: string[];
};
export type AdStatusUpdate = {
  status: 'active' | 'sold' | 'removed';
};
export type AdFavoriteUpdate = {
  isFavorite: boolean;
};
export type PageArticleSummary = {
  items: ArticleSummary[];
  nextCursor: string | null;
};
export type ArticleDetail = {
  id: string;
  title: string;
  category: ArticleCategory;
  coverUrl: string | null;
  videoId: string | null;
  readingMinutes: number;
  isLead: boolean;
  publishedAt: string | null;
  summary: string;
  bodyHtml: string;
};
export type ArticleBlockKind = 'paragraph' | 'heading' | 'list' | 'quote' | 'image';
export type ArticleBlock = {
  kind: ArticleBlockKind;
  text: string;
  imageUrl: string | null;
};
export type ArticleSource = {
  id: string;
  title: string;
  category: ArticleCategory;
  coverUrl: string | null;
  videoId: string | null;
  readingMinutes: number;
  isLead: boolean;
  publishedAt: string | null;
  summary: string;
  blocks: ArticleBlock[];
};
export type ArticleCreate = {
  blocks: ArticleBlock[];
  videoLink?: string | null;
  title: string;
  category: ArticleCategory;
  summary?: string;
  coverUrl?: string | null;
  isLead?: boolean;
  isPublished: boolean;
  id: string;
};
export type ArticleUpdate = {
  blocks: ArticleBlock[];
  videoLink?: string | null;
  title: string;
  category: ArticleCategory;
  summary?: string;
  coverUrl?: string | null;
  isLead?: boolean;
  isPublished: boolean;
};
export type RenderedArticle = {
  bodyHtml: string;
  videoId: string | null;
  readingMinutes: number;
};
export type ArticleContent = {
  blocks: ArticleBlock[];
  videoLink?: string | null;
};
export type SignInMethods = {
  email: boolean;
  phone: boolean;
};
export type SentCode = {
  destination: string;
};
export type CodeRequest = {
  email?: string | null;
  phone?: string | null;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type CodeVerification = {
  email?: string | null;
  phone?: string | null;
  code: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type ClaimStatus = 'pending' | 'approved' | 'rejected';
export type BusinessDetail = {
  id: string;
  name: string;
  type: BusinessType;
  phone: string;
  lat: number;
  lng: number;
  serviceArea: string;
  verified: boolean;
  hiddenAt: string | null;
  description: string;
  hasMobilePhone: boolean;
  isMine: boolean;
  isClaimable: boolean;
  claimStatus: ClaimStatus | null;
};
export type BusinessCreate = {
  name: string;
  type: BusinessType;
  phone: string;
  lat: number;
  lng: number;
  serviceArea?: string;
  description?: string;
  id: string;
};
export type BusinessMap = {
  totalCount: number;
  clusters: MapCluster[];
  businesses: BusinessSummary[];
};
export type PageBusinessDetail = {
  items: BusinessDetail[];
  nextCursor: string | null;
};
export type BusinessUpdate = {
  name: string;
  type: BusinessType;
  phone: string;
  lat: number;
  lng: number;
  serviceArea?: string;
  description?: string;
};
export type BusinessClaimInput = {
  note?: string;
};
export type EmergencyContactItem = {
  id: string;
  name: string;
  phone: string;
  email: string | null;
};
export type PageEmergencyContactItem = {
  items: EmergencyContactItem[];
  nextCursor: string | null;
};
export type EmergencyContactInput = {
  name: string;
  phone: string;
  email?: string | null;
};
export type EmergencyNumber = '101' | '100' | '102';
export type DistressEventItem = {
  id: string;
  dialedNumber: EmergencyNumber;
  createdAt: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locatedAt: string | null;
};
export type PageDistressEventItem = {
  items: DistressEventItem[];
  nextCursor: string | null;
};
export type DistressEventInput = {
  dialedNumber: EmergencyNumber;
  createdAt: string;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  locatedAt?: string | null;
};
export type EditorCounts = {
  reportCount: number;
  caseCount: number;
  claimCount: number;
};
export type ReportAuthorityUpdate = {
  code: string;
};
export type ReportStatusUpdate = {
  status: 'forwarded' | 'resolved' | 'rejected';
  note?: string;
};
export type FlagTargetType =
  'ad' | 'route' | 'trip' | 'message' | 'group' | 'business' | 'hazard' | 'profile';
export type CaseStatus = 'pending' | 'hidden' | 'restored';
export type FlagReason =
  'spam' | 'fraud' | 'offensive' | 'animal_welfare' | 'inaccurate' | 'privacy' | 'other';
export type ModerationCaseItem = {
  id: string;
  targetType: FlagTargetType;
  targetId: string;
  status: CaseStatus;
  statusChangedAt: string;
  hiddenReason: FlagReason | null;
  reasons: FlagReason[];
  title: string;
  text: string;
  mediaUrls: string[];
  author: UserSummary | null;
};
export type PageModerationCaseItem = {
  items: ModerationCaseItem[];
  nextCursor: string | null;
};
export type VisibilityDecision = {
  hiddenReason: FlagReason | null;
};
export type EditorAd = {
  id: string;
  title: string;
  description: string;
  priceIls: number;
  region: Region;
  photoUrls: string[];
  createdAt: string;
  hiddenAt: string | null;
  seller: UserSummary;
};
export type PageEditorAd = {
  items: EditorAd[];
  nextCursor: string | null;
};
export type PendingClaim = {
  id: string;
  createdAt: string;
  note: string;
  businessId: string;
  businessName: string;
  businessType: BusinessType;
  businessPhone: string;
  isByOwner: boolean;
  claimant: UserSummary;
};
export type PagePendingClaim = {
  items: PendingClaim[];
  nextCursor: string | null;
};
export type AuthorityContact = {
  kind: AuthorityKind;
  code: string | null;
  nameHe: string;
  nameEn: string;
  hasAddress: boolean;
  id: string;
  email: string | null;
};
export type PageAuthorityContact = {
  items: AuthorityContact[];
  nextCursor: string | null;
};
export type AuthorityAddressUpdate = {
  email: string | null;
};
export type EditorAccount = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  region: Region | null;
  isEditor: boolean;
  createdAt: string;
  suspendedAt: string | null;
  hiddenAt: string | null;
};
export type PageEditorAccount = {
  items: EditorAccount[];
  nextCursor: string | null;
};
export type SuspensionUpdate = {
  isSuspended: boolean;
};
export type EditorActionItem = {
  id: string;
  createdAt: string;
  action: string;
  summary: string;
  editorName: string | null;
  accountName: string | null;
};
export type PageEditorActionItem = {
  items: EditorActionItem[];
  nextCursor: string | null;
};
export type PageEventSummary = {
  items: EventSummary[];
  nextCursor: string | null;
};
export type EventDetail = {
  id: string;
  title: string;
  type: EventType;
  startsAt: string;
  endsAt: string;
  region: Region;
  venue: string;
  imageUrl: string | null;
  publishedAt: string | null;
  isInterested: boolean;
  lat: number;
  lng: number;
  description: string;
  interestedCount: number;
};
export type EventInterestUpdate = {
  isInterested: boolean;
};
export type EventCreate = {
  title: string;
  type: EventType;
  startsAt: string;
  endsAt: string;
  region: Region;
  venue: string;
  lat: number;
  lng: number;
  description?: string;
  imageUrl?: string | null;
  isPublished: boolean;
  id: string;
};
export type EventUpdate = {
  title: string;
  type: EventType;
  startsAt: string;
  endsAt: string;
  region: Region;
  venue: string;
  lat: number;
  lng: number;
  description?: string;
  imageUrl?: string | null;
  isPublished: boolean;
};
export type MemberStatus = 'pending' | 'member';
export type GroupSummary = {
  id: string;
  conversationId: string;
  name: string;
  description: string;
  region: Region;
  isPrivate: boolean;
  photoUrl: string | null;
  memberCount: number;
  /** The viewer's; null for an outsider. */
  memberStatus: MemberStatus | null;
  isAdmin: boolean;
  /** 0 unless the viewer is an admin. */
  pendingCount: number;
  hiddenAt: string | null;
  createdAt: string;
};
export type PageGroupSummary = {
  items: GroupSummary[];
  nextCursor: string | null;
};
export type GroupScope = 'all' | 'mine' | 'discover';
export type GroupDetail = {
  id: string;
  conversationId: string;
  name: string;
  description: string;
  region: Region;
  isPrivate: boolean;
  photoUrl: string | null;
  memberCount: number;
  /** The viewer's; null for an outsider. */
  memberStatus: MemberStatus | null;
  isAdmin: boolean;
  /** 0 unless the viewer is an admin. */
  pendingCount: number;
  hiddenAt: string | null;
  createdAt: string;
  /** Empty for an outsider of a private group. */
  adminIds: string[];
};
export type GroupCreate = {
  id: string;
  name: string;
  description?: string;
  region: Region;
  isPrivate?: boolean;
  photoUrl?: string | null;
};
export type GroupUpdate = {
  name?: string | null;
  description?: string | null;
  region?: Region | null;
  isPrivate?: boolean | null;
  photoUrl?: string | null;
};
export type GroupMemberItem = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  region: Region | null;
  isAdmin: boolean;
  joinedAt: string;
};
export type PageGroupMemberItem = {
  items: GroupMemberItem[];
  nextCursor: string | null;
};
export type GroupMemberUpdate = {
  isAdmin: boolean;
};
export type UploadedMedia = {
  url: string;
  thumbnailUrl: string;
};
export type ContentFlagCreate = {
  targetType: FlagTargetType;
  targetId: string;
  reason: FlagReason;
};
export type HiddenReason = {
  reason: FlagReason;
  isReviewed: boolean;
};
export type NotificationKind =
  | 'friend_request'
  | 'friend_accepted'
  | 'join_request'
  | 'join_approved'
  | 'ride_proposal'
  | 'ride_cancelled'
  | 'trip_participant'
  | 'report_status'
  | 'ad_expiring'
  | 'claim_approved'
  | 'claim_rejected';
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  actor: UserSummary | null;
  targetId: string;
  subject: string;
  createdAt: string;
  readAt: string | null;
};
export type PageNotificationItem = {
  items: NotificationItem[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  unreadCount: number;
};
export type NotificationsRead = {
  until: string;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useListRoutesQuery,
  useCreateRouteMutation,
  useGetRouteMapQuery,
  useGetRouteQuery,
  useUpdateRouteMutation,
  useDeleteRouteMutation,
  usePreviewGeometryRouteMutation,
  useListTripsQuery,
  useCreateTripMutation,
  useGetTripTotalsQuery,
  useGetTripQuery,
  useUpdateTripMutation,
  useDeleteTripMutation,
  usePreviewTripRouteQuery,
  useParseGpxFileMutation,
  useExportRouteGpxQuery,
  useExportTripGpxQuery,
  useGetHomeQuery,
  useSearchDomainsQuery,
  useGetCurrentLiveRideQuery,
  useShareLiveRideMutation,
  useRevokeLiveLinkMutation,
  useSetReturnTimeMutation,
  useClearReturnTimeMutation,
  useAddLivePositionsMutation,
  useEndLiveRideMutation,
  useListUpcomingProposalsQuery,
  useGetProposalQuery,
  useAnswerProposalMutation,
  useCancelProposalMutation,
  useListRidersQuery,
  useGetRiderQuery,
  useListRiderTripsQuery,
  useListFriendsQuery,
  useListFriendTripsQuery,
  useRemoveFriendMutation,
  useListFriendRequestsQuery,
  useSendFriendRequestMutation,
  useCancelFriendRequestMutation,
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useListBlockedUsersQuery,
  useBlockRiderMutation,
  useUnblockRiderMutation,
  useListConversationsQuery,
  useCountUnreadMessagesQuery,
  useOpenDirectConversationMutation,
  useGetConversationQuery,
  useMarkConversationReadMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useDeleteMessageMutation,
  useGetStableQuery,
  useListDueCareQuery,
  useGetCareIntervalsQuery,
  useCreateHorseMutation,
  useGetHorseQuery,
  useUpdateHorseMutation,
  useDeleteHorseMutation,
  useListCareRecordsQuery,
  useCreateCareRecordMutation,
  useUpdateCareRecordMutation,
  useDeleteCareRecordMutation,
  useLinkProfessionalMutation,
  useUpdateProfessionalMutation,
  useUnlinkProfessionalMutation,
  useCreateHazardReportMutation,
  useListMyHazardReportsQuery,
  useGetHazardReportQuery,
  useSetHazardAnswerMutation,
  useGetHazardMapQuery,
  useListNearbyHazardsQuery,
  useListRouteHazardsQuery,
  useExportMyDataQuery,
  useGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useListAdsQuery,
  useCreateAdMutation,
  useListMyAdsQuery,
  useListFavoriteAdsQuery,
  useGetAdQuery,
  useUpdateAdMutation,
  useDeleteAdMutation,
  useSetAdStatusMutation,
  useSetAdFavoriteMutation,
  useListArticlesQuery,
  useGetArticleQuery,
  useListEditorArticlesQuery,
  useCreateArticleMutation,
  useGetArticleSourceQuery,
  useUpdateArticleMutation,
  useDeleteArticleMutation,
  usePreviewArticleMutation,
  useGetSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokenPairMutation,
  useSignOutMutation,
  useLookUpAuthorityQuery,
  useListBusinessesQuery,
  useCreateBusinessMutation,
  useGetBusinessMapQuery,
  useListMyBusinessesQuery,
  useGetBusinessQuery,
  useUpdateBusinessMutation,
  useDeleteBusinessMutation,
  useClaimBusinessMutation,
  useWithdrawBusinessClaimMutation,
  useListEmergencyContactsQuery,
  useSaveEmergencyContactMutation,
  useDeleteEmergencyContactMutation,
  useListDistressEventsQuery,
  useSaveDistressEventMutation,
  useGetEditorCountsQuery,
  useListEditorReportsQuery,
  useAssignReportAuthorityMutation,
  useSetReportStatusMutation,
  useListModerationCasesQuery,
  useGetModerationCaseQuery,
  useDecideModerationCaseMutation,
  useListEditorAdsQuery,
  useGetEditorAdQuery,
  useSetAdVisibilityMutation,
  useListPendingClaimsQuery,
  useApproveBusinessClaimMutation,
  useRejectBusinessClaimMutation,
  useListAuthorityContactsQuery,
  useGetAuthorityContactQuery,
  useSetAuthorityAddressMutation,
  useListEditorAccountsQuery,
  useGetEditorAccountQuery,
  useSetAccountSuspensionMutation,
  useListEditorActionsQuery,
  useListEventsQuery,
  useGetEventQuery,
  useSetEventInterestMutation,
  useListEditorEventsQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useListGroupsQuery,
  useCreateGroupMutation,
  useGetGroupQuery,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useListGroupMembersQuery,
  useApproveJoinRequestMutation,
  useRejectJoinRequestMutation,
  useUpdateGroupMemberMutation,
  useRemoveGroupMemberMutation,
  useUploadMediaMutation,
  useFlagContentMutation,
  useGetHiddenReasonQuery,
  useListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useListParticipantCandidatesQuery,
  useLeaveTripMutation,
} = injectedRtkApi;
